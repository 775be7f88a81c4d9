import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as newId } from 'uuid';
import { giveWay } from '../../../rules/support/slices.js';
import { useAction } from '../../hooks/useAction.js';
import { readSheets } from '../../spreadsheet/files/readSheets.js';
import { findTable } from '../../spreadsheet/import/findTable.js';
import { pickImportFile } from '../../Store/files/importing.js';
import ChooseFile from './ChooseFile.jsx';
import ImportSteps from './ImportSteps.jsx';

export default function ImportAssetsScreen() {
  const dispatch = useDispatch();
  const [file, setFile] = useState(null);
  const [progress, setProgress] = useState(null);

  const choose = useAction(async () => {
    const picked = await dispatch(pickImportFile());
    if (!picked) {
      return;
    }
    // The earlier file's rows must not pass for this one's.
    setFile(null);
    setProgress(0);
    try {
      await giveWay();
      const sheets = await readSheets(picked.bytes, {
        onProgress: setProgress,
      });
      setFile({
        id: newId(),
        name: picked.name,
        sheets,
        table: findTable(sheets),
      });
    } finally {
      setProgress(null);
    }
  });

  return file ? (
    <ImportSteps key={file.id} file={file} choose={choose} />
  ) : (
    <ChooseFile choose={choose} progress={progress} />
  );
}
