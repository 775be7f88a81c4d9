import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useAudience } from '../../../components/connections/useAudience.js';
import { scheduleText } from '../../../components/groups/intervalText.js';
import {
  forgetBulkChange,
  selectBulkChange,
  undoBulkChange,
} from '../../../Store/edits/bulkEdits.js';
import { selectGroupById } from '../../../Store/groups.js';
import UndoableNotice from './UndoableNotice.jsx';

const VALUE_TEXTS = {
  groupId: (t, id, state) =>
    selectGroupById(state, id)?.name ?? t('groups:none'),
  kind: (t, kind) => t(`battery:kinds.${kind}`),
  batteryCount: (t, count) => t('battery:count', { count }),
  testIntervalDays: (t, count) =>
    count === null ? t('testIntervalDays.inherited') : scheduleText(t, count),
  archivedAt: (t, archived) => t(archived ? 'archived' : 'unarchived'),
};

// Tells of the last change to many assets, until it is undone or dismissed.
export default function UndoNotice({ role }) {
  const { t } = useTranslation('bulk');
  const dispatch = useDispatch();
  const change = useSelector(selectBulkChange);
  const valueText = useSelector(
    state => change && VALUE_TEXTS[change.field](t, change.value, state),
  );
  const audience = useAudience();
  const moves = (change?.field === 'groupId' ? change.edits : [])
    .filter(({ before, after }) => before !== after)
    .map(({ before, after }) => ({ from: after, to: before }));
  const withoutUndo = moves.some(({ to }) => audience.isClosed(to)) && {
    action: null,
    body: `${valueText}\n${t('sharing:adminMovesBack', { count: moves.length })}`,
  };
  return (
    change && (
      <UndoableNotice
        role={role}
        words="bulk"
        title={t('changed', { count: change.edits.length })}
        body={valueText}
        {...withoutUndo}
        movesBack={() => moves}
        onUndo={() => dispatch(undoBulkChange())}
        onDismiss={() => dispatch(forgetBulkChange())}
      />
    )
  );
}
