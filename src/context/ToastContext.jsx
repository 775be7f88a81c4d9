import { createContext, useCallback, useContext, useState } from 'react';
import Toast from '../components/ui/Toast.jsx';
import Pinned from './PinnedContext.jsx';
import { requireContext } from './requireContext.js';

const ToastContext = createContext(null);

export default function ToastProvider({ children }) {
  const [{ toast, count }, setState] = useState({ toast: null, count: 0 });
  const show = useCallback(
    next => setState(last => ({ toast: next, count: last.count + 1 })),
    [],
  );
  const hide = useCallback(() => show(null), [show]);
  return (
    <ToastContext value={show}>
      {children}
      <Pinned>{toast && <Toast key={count} {...toast} onHide={hide} />}</Pinned>
    </ToastContext>
  );
}

// toast({message, tone?, action?: {label, onPress}, durationMs?})
export function useToast() {
  return requireContext(useContext(ToastContext), 'useToast');
}
