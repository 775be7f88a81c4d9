import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { exportRecords } from '../../Store/files/exporting.js';

// `run('share')` or `run('save')` writes the file that exportRecords makes of `request`, and hands it over.
// Meanwhile `work` is {way, progress}. Leaving stops it.
export function useExport(request, onSaved) {
  const { t } = useTranslation();
  const { files, sharing } = useDevice();
  const dispatch = useDispatch();
  const running = useRef(null);
  const [work, setWork] = useState(null);
  useEffect(() => () => running.current?.abort(), []);

  const action = useAction(async way => {
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = progress => setWork({ way, progress });
    onProgress(0);
    const file = await dispatch(
      exportRecords(request, t, { signal, onProgress }),
    ).finally(() => setWork(null));
    if (signal.aborted) {
      return;
    }
    if (way === 'share') {
      await sharing.shareFile(file);
    } else if (await files.save(file)) {
      onSaved();
    }
  });

  return { ...action, work };
}
