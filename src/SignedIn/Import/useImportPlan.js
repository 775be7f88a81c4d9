import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { giveWay, partOf } from '../../../rules/support/slices.js';
import { useLongWork } from '../../hooks/useLongWork.js';
import { planRows } from '../../spreadsheet/import/planRows.js';
import { readRows } from '../../spreadsheet/import/readRows.js';
import { fleetToImportInto } from '../../Store/files/importing.js';

// Plans an import again whenever a choice changes. `refresh` compares the file with the fleet afresh.
// Meanwhile `plan` is the one before, and `progress` runs from 0 to 1. Otherwise it is null.
export function useImportPlan({ table, fields, kept, answers }) {
  const store = useStore();
  const currentFleet = () => fleetToImportInto(store.getState());
  const [fleet, setFleet] = useState(currentFleet);

  // An answer changes the plan, but not how the rows read.
  const read = useMemo(() => {
    const options = { fields, kept, thisYear: new Date().getFullYear() };
    let rows;
    return async slicing => (rows ??= await readRows(table, options, slicing));
  }, [table, fields, kept]);

  const work = useCallback(
    async slicing => {
      await giveWay(slicing.signal);
      const rows = await read(partOf(slicing, 0, 0.6));
      return planRows(rows, fleet, answers, partOf(slicing, 0.6, 1));
    },
    [read, fleet, answers],
  );

  const { result, error, progress, isCurrent } = useLongWork(
    work,
    'import_failed',
  );
  return {
    plan: result ?? null,
    error,
    progress: isCurrent ? null : (progress ?? 0),
    refresh: () => setFleet(currentFleet()),
  };
}
