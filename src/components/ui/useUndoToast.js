import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext.jsx';
import { useErrorToast } from './useErrorToast.js';

// Gives offerUndo(message, undo). If `undo` rejects, another toast says why.
export function useUndoToast() {
  const { t } = useTranslation();
  const toast = useToast();
  const showError = useErrorToast();
  return (message, undo) =>
    toast({
      tone: 'neutral',
      message,
      action: { label: t('undo'), onPress: () => undo().catch(showError) },
    });
}
