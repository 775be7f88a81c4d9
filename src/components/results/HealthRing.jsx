import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import Text from '../ui/Text.jsx';

const SIZE = 100;
const CENTRE = SIZE / 2;
const STROKE = 9;
const RADIUS = CENTRE - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE,
};

export default function HealthRing({ sohPct }) {
  const { t } = useTranslation('battery');
  const { tw, colors } = useLook();
  const percent = useFormat().percent(sohPct);
  return (
    <View accessible role="img" aria-label={`${t('stateOfHealth')} ${percent}`}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.glass} />
        {sohPct > 0 && (
          <Circle
            {...RING}
            stroke={colors.white}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * sohPct) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>
        <Text
          weight="bold"
          color="white"
          allowFontScaling={false}
          style={tw`text-[24px] leading-[28px]`}
        >
          {percent}
        </Text>
        <Text size="xs" color="white" maxFontSizeMultiplier={1.3}>
          {t('health')}
        </Text>
      </View>
    </View>
  );
}
