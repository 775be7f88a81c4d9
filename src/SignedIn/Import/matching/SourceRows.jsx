import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickerSheet from '../../../components/ui/PickerSheet.jsx';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import { NO_HEADINGS, tableOf } from '../../../spreadsheet/import/findTable.js';
import { HEADINGS_WITHIN_ROWS } from '../../../spreadsheet/limits.js';
import { startOfRow } from '../importWords.js';
import PickRow from './PickRow.jsx';

function SourceRow({ title, options, value, onPick }) {
  const [picking, setPicking] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <PickRow
        title={title}
        detail={chosen.subtitle}
        choice={chosen.title}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={picking}
        title={title}
        options={options}
        value={value}
        onPick={next => next !== value && onPick(next)}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

// Where the list was found, with a way to pick another sheet, heading row or file.
export default function SourceRows({ file, choices, onChooseFile }) {
  const { t } = useTranslation('importing');
  const { sheets } = file;
  const { sheet, headingRow } = choices.table;
  const rowOption = ({ row, cells }) => ({
    value: row,
    title: t('row', { row }),
    subtitle: startOfRow(cells),
  });
  return (
    <Rows>
      {sheets.length > 1 && (
        <SourceRow
          title={t('source.sheet')}
          options={sheets.map(({ name, rows }, value) => ({
            value,
            title: name,
            subtitle: t('rowCount', { count: rows.length }),
          }))}
          value={sheets.indexOf(sheet)}
          onPick={index => choices.pickTable(tableOf(sheets[index]))}
        />
      )}
      <SourceRow
        title={t('source.headings')}
        options={[
          {
            value: NO_HEADINGS,
            title: t('source.noHeadings'),
            subtitle: t('source.noHeadingsHint'),
          },
          ...sheet.rows.slice(0, HEADINGS_WITHIN_ROWS).map(rowOption),
        ]}
        value={headingRow}
        onPick={row => choices.pickTable(tableOf(sheet, row))}
      />
      <RecordRow title={t('chooseAnother')} onPress={onChooseFile} />
    </Rows>
  );
}
