import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { withPicks } from '../../spreadsheet/import/suggestColumns.js';
import { selectRememberedChoices } from '../../Store/files/importing.js';

// What the user has said about a file: its table, each column's field, the answers, and rows to keep after all.
export function useImportChoices(firstTable) {
  const store = useStore();

  function startOn(table) {
    const { picks = {}, answers = {} } =
      selectRememberedChoices(store.getState(), table.headings) ?? {};
    return { table, picks, answers, kept: [] };
  }

  const [choices, setChoices] = useState(() => startOn(firstTable));
  const { table, picks, answers, kept } = choices;
  const fields = useMemo(
    () => withPicks(table.suggested, picks),
    [table, picks],
  );
  const change = next => setChoices({ ...choices, ...next, isEdited: true });

  function pickField(index, field) {
    const holder = field ? fields.indexOf(field) : -1;
    const freed = holder >= 0 && { [holder]: null };
    change({ picks: { ...picks, ...freed, [index]: field } });
  }

  return {
    ...choices,
    fields,
    pickField,
    pickTable: next => setChoices(startOn(next)),
    answer: (id, value) => change({ answers: { ...answers, [id]: value } }),
    keepRow: row => change({ kept: [...kept, row] }),
  };
}
