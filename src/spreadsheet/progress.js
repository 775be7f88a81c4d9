// mapInSlices' options for one stage of longer work, which fills the progress bar between two marks.
export const partOf = ({ onProgress, signal } = {}, from, to) => ({
  signal,
  onProgress: progress => onProgress?.(from + progress * (to - from)),
});
