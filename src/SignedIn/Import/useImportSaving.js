import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { listsBy } from '../../../rules/support/listsBy.js';
import { useFewerBatteriesCheck } from '../../components/assets/useFewerBatteriesCheck.jsx';
import { useAction } from '../../hooks/useAction.js';
import { lastingAnswers } from '../../spreadsheet/import/questions.js';
import { applyImport, rememberChoices } from '../../Store/files/importing.js';

// The assets that would have another number of batteries, by that number.
function recountedAssets({ changed }) {
  const countOf = ({ changes }) =>
    changes.find(({ field }) => field === 'batteryCount')?.after;
  return [...listsBy(changed.filter(countOf), countOf)].map(([count, rows]) => [
    count,
    rows.map(({ asset }) => asset),
  ]);
}

// A useAction that saves the plan, with its `progress` and a `dialog` to render.
export function useImportSaving({ file, choices, planning, onSaved }) {
  const dispatch = useDispatch();
  const check = useFewerBatteriesCheck();
  const [progress, setProgress] = useState(null);

  const action = useAction(async () => {
    for (const [count, assets] of recountedAssets(planning.plan)) {
      if (!(await check.allows(assets, count))) {
        return;
      }
    }
    const { table, picks, answers } = choices;
    try {
      await dispatch(
        rememberChoices(table.headings, {
          picks,
          answers: lastingAnswers(answers),
        }),
      );
      await dispatch(
        applyImport(planning.plan, {
          id: file.id,
          fileName: file.name,
          onProgress: setProgress,
        }),
      );
    } catch (error) {
      // What was saved before the failure must not be added again.
      planning.refresh();
      throw error;
    } finally {
      setProgress(null);
    }
    onSaved();
  });

  return { ...action, progress, dialog: check.dialog };
}
