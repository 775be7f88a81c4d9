import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  forgetImport,
  movesBackOfImport,
  selectLastImport,
  undoImport,
} from '../../../Store/files/importUndo.js';
import UndoableNotice from '../bulk/UndoableNotice.jsx';

// Tells of the last import, until it is undone or dismissed.
export default function ImportNotice() {
  const { t } = useTranslation('importing');
  const dispatch = useDispatch();
  const last = useSelector(selectLastImport);
  return (
    last && (
      <UndoableNotice
        role="status"
        words="importing"
        title={t('last.title', { fileName: last.fileName })}
        body={['added', 'changed']
          .filter(list => last[list] > 0)
          .map(list => t(`last.${list}`, { count: last[list] }))
          .join(', ')}
        movesBack={() => dispatch(movesBackOfImport())}
        onUndo={() => dispatch(undoImport())}
        onDismiss={() => dispatch(forgetImport())}
      />
    )
  );
}
