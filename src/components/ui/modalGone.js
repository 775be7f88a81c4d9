const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

// iOS can freeze when a sheet or dialog closes just as another opens, or as its screen leaves.
// Close it, then await this: one frame to unmount it, and one for the system to dismiss it.
export const modalGone = () => nextFrame().then(nextFrame);
