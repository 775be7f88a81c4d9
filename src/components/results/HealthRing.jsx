import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { wasCharged } from '../../../rules/standing/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { healthText } from '../../present/findings.js';
import Text from '../ui/Text.jsx';
import { useEntrance } from '../ui/useEntrance.js';

const SIZE = 100;
const CENTRE = SIZE / 2;
const STROKE = 9;
const PROVISIONAL_STROKE = 3;
const RADIUS = CENTRE - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none' };
// The native driver moves views, and not the parts of a drawing.
const FILLING = { duration: 300, useNativeDriver: false };

// Animated adds `collapsable`, which only a view understands.
const Arc = Animated.createAnimatedComponent(({ collapsable, ...props }) => (
  <Circle {...props} />
));

// It fills as it appears. A provisional figure says so, and gets only a thin line.
// With a `tone` it is drawn for a plain card, and without one for a gradient.
export default function HealthRing({ test, tone }) {
  const { t } = useTranslation('battery');
  const { tw, colors, tones } = useLook();
  const format = useFormat();
  const unfilled = useEntrance(
    CIRCUMFERENCE,
    CIRCUMFERENCE * (1 - test.sohPct / 100),
    FILLING,
  );
  const isFirm = wasCharged(test);
  const ink = tone ? 'ink' : 'white';
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('stateOfHealth')} ${healthText(test, { t, format })}`}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle
          {...RING}
          strokeWidth={STROKE}
          stroke={tone ? colors.well : colors.glass}
        />
        {test.sohPct > 0 && (
          <Arc
            {...RING}
            stroke={tone ? tones[tone].ink : colors.white}
            strokeWidth={isFirm ? STROKE : PROVISIONAL_STROKE}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={unfilled}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>
        <Text
          weight="bold"
          color={ink}
          allowFontScaling={false}
          style={tw`text-[24px] leading-[28px]`}
        >
          {format.percent(test.sohPct)}
        </Text>
        <Text size="xs" color={ink} maxFontSizeMultiplier={isFirm ? 1.3 : 1}>
          {t(isFirm ? 'health' : 'history:provisional')}
        </Text>
      </View>
    </View>
  );
}
