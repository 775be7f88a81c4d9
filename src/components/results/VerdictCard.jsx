import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Card from '../ui/Card.jsx';
import Gradient from '../ui/Gradient.jsx';
import { VERDICT_ICONS } from '../ui/icons.js';
import Text from '../ui/Text.jsx';
import Eyebrow from './Eyebrow.jsx';
import HealthRing from './HealthRing.jsx';

// The battery's verdict. It is `quiet`, on a plain card, when something else in the test matters more.
export default function VerdictCard({ test, battery, quiet }) {
  const { t } = useTranslation('battery');
  const { tw, textScale, narrow } = useLook();
  // A narrow card has room beside the ring for the verdict alone.
  const [headline, ...nextSteps] = narrow
    ? [null, ...battery.sentences]
    : battery.sentences;
  const ink = quiet ? 'ink' : 'white';
  const tone = quiet ? battery.tone : undefined;
  const content = (
    <>
      <View style={tw`flex-row flex-wrap items-center gap-x-4 gap-y-2`}>
        <HealthRing test={test} tone={tone} />
        <View style={[tw`shrink grow`, { flexBasis: 128 * textScale }]}>
          <Eyebrow
            icon={VERDICT_ICONS[battery.verdict]}
            color={quiet ? 'muted' : ink}
          >
            {t('battery')}
          </Eyebrow>
          <Text
            role="heading"
            aria-level={2}
            size="verdict"
            weight="bold"
            color={ink}
            tone={tone}
          >
            {battery.word}
          </Text>
          {headline && <Text color={ink}>{headline}</Text>}
        </View>
      </View>
      {nextSteps.length > 0 && (
        <View
          style={tw`mt-3 border-t pt-3 ${quiet ? 'border-line' : 'border-glass'}`}
        >
          <Text weight="medium" color={ink}>
            {nextSteps.join(' ')}
          </Text>
        </View>
      )}
    </>
  );
  return quiet ? (
    <Card style={tw`gap-0`}>{content}</Card>
  ) : (
    <Gradient tone={battery.tone} style={tw`rounded-2xl p-4`}>
      {content}
    </Gradient>
  );
}
