import { createObservable } from '../world.js';

export const systemSheets = createObservable({ open: null });

// Resolves with the sheet's answer when it closes.
export function presentSheet(kind, content) {
  systemSheets.read().open?.close();
  return new Promise(resolve => {
    function close(answer) {
      systemSheets.change({ open: null });
      resolve(answer);
    }
    systemSheets.change({ open: { kind, content, close } });
  });
}
