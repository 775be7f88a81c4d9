import { useToast } from '../../context/ToastContext.jsx';
import { useErrorText } from './useErrorText.js';

// Gives showError(error), for a one-tap action with no room for an <ErrorNotice>.
export function useErrorToast() {
  const toast = useToast();
  const errorText = useErrorText();
  return error => toast({ tone: 'bad', message: errorText(error) });
}
