import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { STATUS_TONES } from '../../look/tokens.js';
import Card from '../ui/Card.jsx';
import Columns from '../ui/Columns.jsx';
import { STATUS_ICONS } from '../ui/icons.js';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';

function Cell({ battery: { position, status, spoken }, onPress }) {
  const { tw, tones, textScale } = useLook();
  const isQuiet = status === 'good' || status === 'untested';
  const tone = isQuiet ? 'neutral' : STATUS_TONES[status];
  const Icon = STATUS_ICONS[status];
  return (
    <Touchable
      aria-label={spoken}
      onPress={() => onPress(position)}
      style={tw`min-h-12 p-0.75`}
    >
      <View
        style={[
          tw`grow flex-row flex-wrap content-center items-center justify-center gap-x-px rounded-lg`,
          status === 'untested'
            ? tw`border border-dashed border-muted`
            : { backgroundColor: tones[tone].ground },
        ]}
      >
        {!isQuiet && <Icon size={12 * textScale} color={tones[tone].ink} />}
        <Text size="xs" weight="semibold" tone={tone}>
          {position}
        </Text>
      </View>
    </Touchable>
  );
}

// A long string at a glance. Only a finding colours a cell.
export default function BatteryGrid({ batteries, onPress }) {
  const { tw, narrow, cramped } = useLook();
  const columns = (cramped && 4) || (narrow && 5) || 8;
  return (
    <Card flush style={tw`p-1.5`}>
      <Columns count={columns}>
        {batteries.map(battery => (
          <Cell key={battery.position} battery={battery} onPress={onPress} />
        ))}
      </Columns>
    </Card>
  );
}
