import { Text } from 'react-native-svg';
import { useLook } from '../../context/LookContext.jsx';
import { FONTS, TYPE_SIZES } from '../../look/tokens.js';

export default function ChartLabel({ anchor = 'middle', alert, ...props }) {
  const { colors } = useLook();
  return (
    <Text
      textAnchor={anchor}
      fontFamily={alert ? FONTS.semibold : FONTS.regular}
      fontSize={TYPE_SIZES.xs[0]}
      fill={alert ? colors.alert : colors.muted}
      {...props}
    />
  );
}
