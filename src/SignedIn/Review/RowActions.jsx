import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import IconButton from '../../components/ui/IconButton.jsx';
import { useLook } from '../../context/LookContext.jsx';

// The end of an attachment's row. Each action is {label, onPress}.
export default function RowActions({ edit, remove }) {
  const { tw } = useLook();
  return (
    <View style={tw`-mx-3 flex-row`}>
      {edit && <IconButton icon={Pencil} color="link" {...edit} />}
      <IconButton icon={X} color="muted" {...remove} />
    </View>
  );
}
