import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { modalGone } from './modalGone.js';

// Holds a screen with unsaved work until <DiscardDialog guard> is answered. Call `release` before leaving after a save.
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const released = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) {
      navigation.dispatch(data.action);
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
