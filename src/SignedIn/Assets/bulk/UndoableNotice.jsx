import { useTranslation } from 'react-i18next';
import { useSharingCheck } from '../../../components/connections/useSharingCheck.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import { useToast } from '../../../context/ToastContext.jsx';
import { useAction } from '../../../hooks/useAction.js';

const LONG_TOAST_MS = 6000;

// A Notice with Undo. `onUndo` resolves to how many assets it spared.
// `movesBack` resolves to the groups {from, to} between which it would move each asset.
// The namespace `words` has the sentences `undone` and `spared`.
export default function UndoableNotice({
  words,
  movesBack,
  onUndo,
  onDismiss,
  ...notice
}) {
  const { t } = useTranslation(words);
  const toast = useToast();
  const sharing = useSharingCheck();
  const undo = useAction(async () => {
    if (!(await sharing.allows(await movesBack()))) {
      return;
    }
    const count = await onUndo();
    toast(
      count > 0
        ? {
            message: `${t('undone')}. ${t('spared', { count })}`,
            durationMs: LONG_TOAST_MS,
          }
        : { message: t('undone') },
    );
  });
  const dismiss = useAction(onDismiss);
  return (
    <>
      <ErrorNotice error={undo.error ?? dismiss.error} />
      <Notice
        tone="good"
        action={{ label: t('common:undo'), busy: undo.busy, onPress: undo.run }}
        onDismiss={() => undo.busy || dismiss.run()}
        {...notice}
      />
      {sharing.dialog}
    </>
  );
}
