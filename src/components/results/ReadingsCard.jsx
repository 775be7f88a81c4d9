import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { gaugesOf } from '../../present/gauges.js';
import { batteryRatingText } from '../../present/wording.js';
import Card from '../ui/Card.jsx';
import SectionTitle from '../ui/SectionTitle.jsx';
import Text from '../ui/Text.jsx';
import Gauge from './Gauge.jsx';

export default function ReadingsCard({ test, charge }) {
  const { t } = useTranslation('battery');
  const { tw } = useLook();
  const format = useFormat();
  const line = tw`flex-row flex-wrap items-center justify-between gap-x-3`;
  const facts = [
    [t('stateOfCharge'), charge],
    [t('fields.testerSerial'), test.testerSerial],
    [t('fields.testedAt'), format.dateAndTime(test.testedAt)],
  ].filter(([, value]) => value);
  return (
    <Card>
      <View style={line}>
        <SectionTitle>{t('readings')}</SectionTitle>
        <Text size="xs" weight="medium" style={tw`shrink`}>
          {batteryRatingText(t, test)}
        </Text>
      </View>
      {gaugesOf(test, { t, format })
        .filter(({ marker }) => marker !== null)
        .map(gauge => (
          <Gauge key={gauge.key} gauge={gauge} />
        ))}
      <View style={tw`gap-1 border-t border-line pt-3`}>
        {facts.map(([label, value]) => (
          <View accessible key={label} style={line}>
            <Text size="xs" color="muted">
              {label}
            </Text>
            <Text size="xs" weight="medium" style={tw`shrink`}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
