import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { selectOrganization } from '../../Store/session.js';

export default function HomeHeader({ now }) {
  const { tw } = useLook();
  const format = useFormat();
  const { top } = useSafeAreaInsets();
  const name = useSelector(state => selectOrganization(state)?.name);
  return (
    <View style={[tw`bg-card px-4 pb-3`, { paddingTop: top + 10 }]}>
      <Pinned>
        <Text size="xs" color="muted">
          {format.weekday(now)}
        </Text>
        <Text role="heading" size="xl" weight="bold" numberOfLines={2}>
          {name}
        </Text>
      </Pinned>
    </View>
  );
}
