import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useFewerBatteriesCheck } from '../../../components/assets/useFewerBatteriesCheck.jsx';
import { modalGone } from '../../../components/ui/modalGone.js';
import { useAction } from '../../../hooks/useAction.js';
import { changeAssets, undoChange } from '../../../Store/bulkEdits.js';
import { selectGroupById } from '../../../Store/groups.js';

const VALUE_TEXTS = {
  groupId: (t, id, state) =>
    selectGroupById(state, id)?.name ?? t('groups:none'),
  kind: (t, kind) => t(`battery:kinds.${kind}`),
  batteryCount: (t, count) => t('battery:count', { count }),
  testIntervalDays: (t, count) =>
    count === null
      ? t('testIntervalDays.inherited')
      : t(`groups:interval.${count ? 'every' : 'neverDue'}`, { count }),
  archivedAt: (t, archived) => t(archived ? 'archived' : 'unarchived'),
};

// Changes many assets at once. `outcome` tells of the last change as {title, body, change?}; one with a `change` can be undone.
export function useBulkChange(assets, onChanged) {
  const { t } = useTranslation('bulk');
  const dispatch = useDispatch();
  const store = useStore();
  const fewerBatteries = useFewerBatteriesCheck();
  const [outcome, setOutcome] = useState(null);
  const action = useAction(async work => {
    // Also lets the screen show that it is busy, before thousands of assets hold the thread.
    await modalGone();
    await work();
  });

  async function apply(field, value) {
    if (
      field === 'batteryCount' &&
      !(await fewerBatteries.allows(assets, value))
    ) {
      return;
    }
    const ids = assets.map(({ id }) => id);
    const change = await dispatch(changeAssets(ids, field, value));
    setOutcome({
      change,
      title: t('changed', { count: change.assets.length }),
      body: VALUE_TEXTS[field](t, value, store.getState()),
    });
    onChanged();
  }

  async function undo() {
    const count = await dispatch(undoChange(outcome.change));
    setOutcome({
      title: t('undone'),
      body: count > 0 && t('spared', { count }),
    });
  }

  return {
    apply: (field, value) => action.run(() => apply(field, value)),
    undo: () => action.run(undo),
    outcome,
    busy: action.busy,
    error: action.error,
    dialog: fewerBatteries.dialog,
  };
}
