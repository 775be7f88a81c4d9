import FolderInput from 'lucide-react-native/icons/folder-input';
import { useTranslation } from 'react-i18next';
import Dialog from '../ui/Dialog.jsx';
import { useQuestion } from '../ui/useQuestion.js';
import { useAudience } from './useAudience.js';
import WhoWillSee from './WhoWillSee.jsx';

const idsAt = (end, moves) => [...new Set(moves.map(move => move[end]))];

// `await check.allows(moves)`, with the groups {from, to} of each asset, is true unless that changes
// who sees them and the user thinks better of it. Render `check.dialog`.
export function useSharingCheck() {
  const { t } = useTranslation('sharing');
  const audience = useAudience();
  const { question, ask } = useQuestion();

  function allows(allMoves) {
    const moves = allMoves.filter(({ from, to }) => (from ?? null) !== to);
    const [leftIds, groupIds] = [idsAt('from', moves), idsAt('to', moves)];
    const isNoticed =
      groupIds.some(audience.isShared) ||
      audience.lost(leftIds, groupIds).length > 0;
    return !isNoticed || ask({ groupIds, leftIds, count: moves.length });
  }

  const dialog = question && (
    <Dialog
      visible
      icon={FolderInput}
      title={t('move.title', { count: question.count })}
      confirmLabel={t('move.confirm')}
      onConfirm={() => question.answer(true)}
      onClose={() => question.answer(false)}
    >
      <WhoWillSee {...question} />
    </Dialog>
  );
  return { allows, dialog };
}
