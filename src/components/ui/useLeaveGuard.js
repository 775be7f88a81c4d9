import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { modalGone } from './modalGone.js';

// Holds a screen with unsaved work until <DiscardDialog guard> is answered. Call `release` before leaving after a save.
// A screen with steps of its own gives `onBack`, which is then called in place of the question.
export function useLeaveGuard(unsaved, { onBack } = {}) {
  const navigation = useNavigation();
  const released = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) {
      navigation.dispatch(data.action);
    } else if (onBack) {
      onBack();
    } else {
      setHeldAction(data.action);
    }
  });

  return {
    asking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: async () => {
      setHeldAction(null);
      await modalGone();
      navigation.dispatch(heldAction);
    },
    release: () => {
      released.current = true;
    },
  };
}
