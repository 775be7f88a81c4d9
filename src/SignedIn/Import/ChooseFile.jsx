import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import Rows from '../../components/ui/Rows.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { MOST_CSV_ROWS, MOST_SHEET_ROWS } from '../../spreadsheet/limits.js';

const PROMISES = { columns: ListChecks, again: RefreshCw, undo: Undo2 };

export default function ChooseFile({ choose, progress }) {
  const { t } = useTranslation('importing');
  useHeader({ title: t('csv:import.title') });

  const footer = (
    <>
      <ErrorNotice error={choose.error} />
      {progress !== null && (
        <ProgressBar progress={progress} label={t('reading')} />
      )}
      <Button
        icon={FileUp}
        label={t('choose')}
        busy={choose.busy}
        onPress={choose.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon={FileSpreadsheet}
        title={t('intro.title')}
        hint={t('intro.hint', { sheet: MOST_SHEET_ROWS, csv: MOST_CSV_ROWS })}
      />
      <Rows>
        {Object.entries(PROMISES).map(([key, icon]) => (
          <RecordRow
            key={key}
            icon={icon}
            title={t(`intro.${key}`)}
            detail={t(`intro.${key}Hint`)}
          />
        ))}
      </Rows>
    </Screen>
  );
}
