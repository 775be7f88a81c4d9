import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

const SHAPES = {
  small: { box: 'h-7 w-7 rounded-lg', size: 18 },
  row: { box: 'h-10 w-10 rounded-xl', size: 20 },
  menu: { box: 'h-11 w-11 rounded-xl', size: 22 },
  disc: { box: 'h-20 w-20 rounded-full', size: 36 },
};

export default function IconBadge({
  icon: Icon,
  tone = 'info',
  shape = 'row',
}) {
  const { tw, tones } = useLook();
  const { box, size } = SHAPES[shape];
  const { ink, ground } = tones[tone];
  return (
    <View
      style={[
        tw`items-center justify-center ${box}`,
        { backgroundColor: ground },
      ]}
    >
      <Icon size={size} color={ink} />
    </View>
  );
}
