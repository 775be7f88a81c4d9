import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import { useToast } from '../../../context/ToastContext.jsx';
import { useAction } from '../../../hooks/useAction.js';
import {
  forgetBulkChange,
  selectBulkChange,
  undoBulkChange,
} from '../../../Store/bulkEdits.js';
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

const LONG_TOAST_MS = 6000;

// Tells of the last change to many assets, until it is undone or dismissed.
export default function UndoNotice({ role }) {
  const { t } = useTranslation('bulk');
  const dispatch = useDispatch();
  const toast = useToast();
  const change = useSelector(selectBulkChange);
  const valueText = useSelector(
    state => change && VALUE_TEXTS[change.field](t, change.value, state),
  );
  const undo = useAction(async () => {
    const count = await dispatch(undoBulkChange());
    toast(
      count > 0
        ? {
            message: `${t('undone')}. ${t('spared', { count })}`,
            durationMs: LONG_TOAST_MS,
          }
        : { message: t('undone') },
    );
  });
  return (
    change && (
      <>
        <ErrorNotice error={undo.error} />
        <Notice
          role={role}
          tone="good"
          title={t('changed', { count: change.edits.length })}
          body={valueText}
          action={{
            label: t('common:undo'),
            busy: undo.busy,
            onPress: undo.run,
          }}
          onDismiss={() => dispatch(forgetBulkChange())}
        />
      </>
    )
  );
}
