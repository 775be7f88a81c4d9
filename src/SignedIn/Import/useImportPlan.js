import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { giveWay } from '../../../rules/slices.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { planRows } from '../../spreadsheet/import/planRows.js';
import { readRows } from '../../spreadsheet/import/readRows.js';
import { partOf } from '../../spreadsheet/progress.js';
import { fleetToImportInto } from '../../Store/importing.js';

// Plans an import again whenever a choice changes, or `refresh` is called.
// Until that is done, `plan` is the one before and `progress` runs from 0 to 1. After that it is null.
export function useImportPlan({ table, fields, kept, answers }) {
  const store = useStore();
  const { crashes } = useDevice();
  const lastRead = useRef(null);
  const [turn, setTurn] = useState(0);
  const [state, setState] = useState({ plan: null, progress: 0, error: null });

  useEffect(() => {
    const work = new AbortController();
    const show = next =>
      work.signal.aborted || setState(last => ({ ...last, ...next }));
    const slicing = {
      signal: work.signal,
      onProgress: progress => show({ progress }),
    };

    async function read() {
      const last = lastRead.current;
      if (last?.fields !== fields || last.kept !== kept) {
        const options = { fields, kept, thisYear: new Date().getFullYear() };
        const rows = await readRows(table, options, partOf(slicing, 0, 0.6));
        lastRead.current = { fields, kept, rows };
      }
      return lastRead.current.rows;
    }

    async function makePlan() {
      await giveWay(work.signal);
      const rows = await read();
      const fleet = fleetToImportInto(store.getState());
      return planRows(rows, fleet, answers, partOf(slicing, 0.6, 1));
    }

    show({ progress: 0, error: null });
    makePlan().then(
      plan => show({ plan, progress: null }),
      error => {
        if (!work.signal.aborted) {
          crashes.record('action_failed', error);
          show({ plan: null, progress: null, error });
        }
      },
    );
    return () => work.abort();
  }, [table, fields, kept, answers, turn, store, crashes]);

  return { ...state, refresh: () => setTurn(last => last + 1) };
}
