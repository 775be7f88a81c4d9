import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanLine } from '../../../../rules/support/text.js';
import PickerSheet from '../../../components/ui/PickerSheet.jsx';
import { colToLetter } from '../../../spreadsheet/hucre.js';
import { COLUMN_FIELDS } from '../../../spreadsheet/import/cellReaders.js';
import { fieldName, shortened } from '../importWords.js';
import PickRow from './PickRow.jsx';

const SAMPLES = 3;
const ROWS_SEARCHED = 2000;

function samplesOf({ rows }, index) {
  const samples = new Set();
  rows
    .slice(0, ROWS_SEARCHED)
    .some(
      ({ cells }) => cells[index] && samples.add(cells[index]).size === SAMPLES,
    );
  return [...samples].map(shortened).join(', ');
}

// A column of the file, with some of its values and the field that it is read as.
export default function ColumnRow({ index, choices }) {
  const { t } = useTranslation('importing');
  const { table, fields, pickField } = choices;
  const [picking, setPicking] = useState(false);
  const samples = useMemo(() => samplesOf(table, index), [table, index]);
  const titleOf = at =>
    cleanLine(table.headings[at]) ||
    t('match.column', { letter: colToLetter(at) });
  const nameOf = field =>
    field
      ? t(`fields.${field}`, { defaultValue: fieldName(t, field) })
      : t('match.unused');

  function optionOf(field) {
    const holder = field ? fields.indexOf(field) : -1;
    const isTaken = holder >= 0 && holder !== index;
    return {
      value: field,
      title: nameOf(field),
      subtitle: isTaken && t('match.taken', { heading: titleOf(holder) }),
    };
  }

  return (
    <>
      <PickRow
        title={titleOf(index)}
        detail={samples || t('match.empty')}
        choice={nameOf(fields[index])}
        quiet={!fields[index]}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          visible
          title={shortened(titleOf(index))}
          options={[null, ...COLUMN_FIELDS].map(optionOf)}
          value={fields[index]}
          onPick={field => pickField(index, field)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
