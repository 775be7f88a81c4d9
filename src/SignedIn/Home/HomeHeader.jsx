import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import GroupChooser from '../../components/groups/GroupChooser.jsx';
import BatteryMark from '../../components/ui/BatteryMark.jsx';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { selectNeedsFleetTools } from '../../Store/fleetTools.js';
import { selectOrganization } from '../../Store/account/session.js';
import OverviewButton from './OverviewButton.jsx';

export default function HomeHeader({ now }) {
  const { tw } = useLook();
  const format = useFormat();
  const { top } = useSafeAreaInsets();
  const name = useSelector(state => selectOrganization(state)?.name);
  const needsFleetTools = useSelector(selectNeedsFleetTools);
  return (
    <View style={[tw`bg-card`, { paddingTop: top }]}>
      <View style={tw`flex-row items-center gap-3 px-4`}>
        <View aria-hidden>
          <BatteryMark width={38} />
        </View>
        <View style={tw`flex-1 pt-2.5`}>
          <Pinned>
            <Text role="heading" size="lg" weight="bold" numberOfLines={2}>
              {name}
            </Text>
            {needsFleetTools ? (
              // It reaches up over the name, to be big enough for a thumb.
              <GroupChooser
                style={tw`-mt-4.5`}
                buttonStyle={tw`pb-2.5 pt-4.5`}
              />
            ) : (
              <Text color="muted" style={tw`pb-2.5`}>
                {format.weekday(now)}
              </Text>
            )}
          </Pinned>
        </View>
        {needsFleetTools && <OverviewButton />}
      </View>
    </View>
  );
}
