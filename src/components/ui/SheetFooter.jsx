import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';

export default function SheetFooter({ children }) {
  const { tw } = useLook();
  return (
    <View style={tw`gap-2 border-t border-line px-4 py-3`}>
      <Pinned>{children}</Pinned>
    </View>
  );
}
