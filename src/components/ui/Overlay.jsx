import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext.jsx';
import { Unpinned } from '../../context/PinnedContext.jsx';
import { PASS_TOUCHES } from '../../look/touches.js';

// The scrim behind a sheet or dialog. It closes without an animation, so that iOS can present the next one at once.
export default function Overlay({ label, onClose, style, children }) {
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={tw`absolute inset-0 bg-scrim`}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[tw`flex-1`, PASS_TOUCHES, { marginTop: top }, style]}
      >
        <Unpinned>{children}</Unpinned>
      </KeyboardAvoidingView>
    </Modal>
  );
}
