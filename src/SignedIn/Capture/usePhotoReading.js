import { useEffect, useRef, useState } from 'react';
import { AppError } from '../../../rules/support/appError.js';
import { readAssetLabel } from '../../../rules/codes/assetLabel.js';
import {
  looksLikeTesterCode,
  readTesterCode,
} from '../../../rules/testerCode.js';
import { useAction } from '../../hooks/useAction.js';
import { readPhoto } from '../../photo/readPhoto.js';

// A valid code wins. Failing that, an asset's label is returned, or a rejected code so that the user hears why.
async function testerTextIn(bytes, options) {
  let nextBest = null;
  const accept = text => {
    nextBest =
      looksLikeTesterCode(text) || readAssetLabel(text) ? text : nextBest;
    return readTesterCode(text).ok;
  };
  const text = (await readPhoto(bytes, accept, options)) ?? nextBest;
  if (text === null) {
    throw new AppError('no_code_in_photo');
  }
  return text;
}

// `run(getPhoto, source)` reads the photo that `getPhoto` resolves. `progress` is null except while it is being read.
export function usePhotoReading({ onStart, onCodes }) {
  const [progress, setProgress] = useState(null);
  const controller = useRef(null);
  const cancel = () => controller.current?.abort();
  useEffect(() => cancel, []);

  const reading = useAction(async (getPhoto, source) => {
    onStart();
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      const bytes = await getPhoto();
      if (bytes) {
        setProgress(0);
        const text = await testerTextIn(bytes, {
          signal,
          onProgress: setProgress,
        });
        onCodes([{ text }], source);
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      setProgress(null);
    }
  });

  return { ...reading, progress, cancel };
}
