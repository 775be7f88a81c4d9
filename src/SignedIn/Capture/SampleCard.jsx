import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { readTesterCode } from '../../../rules/testerCode.js';
import { judge } from '../../../rules/verdicts.js';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Text from '../../components/ui/Text.jsx';
import VerdictPill from '../../components/results/VerdictPill.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useTesterScan } from '../../components/scanner/useTesterScan.js';
import { qrDrawing } from '../../present/qrDrawing.js';

const CODE_SIDE = 148;

function Code({ text }) {
  const { size, path } = useMemo(
    () => qrDrawing(text, { correction: 'L' }),
    [text],
  );
  return (
    <Svg width={CODE_SIDE} height={CODE_SIDE} viewBox={`0 0 ${size} ${size}`}>
      <Path d={path} stroke="black" strokeWidth={1} fill="none" />
    </Svg>
  );
}

// The verdict that the sample is there to show.
function showcasedVerdict(code) {
  const { ok, reading } = readTesterCode(code);
  if (!ok) {
    return null;
  }
  const { batteryVerdict, startingVerdict, chargingVerdict } = judge(reading);
  const fault = [startingVerdict, chargingVerdict].find(
    verdict => verdict === 'low' || verdict === 'high',
  );
  return fault ?? batteryVerdict;
}

export default function SampleCard({ sample: { name, code }, onRead }) {
  const { t } = useTranslation('capture');
  const { tw, textScale } = useLook();
  const { onCodes, status } = useTesterScan(onRead);
  const title = t(`samples.${name}.title`);
  const verdict = showcasedVerdict(code);
  return (
    <Card role="group" aria-label={title}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Text role="heading" aria-level={2} size="md" weight="semibold">
          {title}
        </Text>
        {verdict && <VerdictPill verdict={verdict} />}
      </View>
      {/* On a narrow screen the code goes last, so that the first "Try it" is in view. */}
      <View style={tw`flex-row flex-wrap-reverse justify-center gap-4`}>
        <View
          accessible
          role="img"
          aria-label={t('samples.picture', { title })}
          style={tw`self-center rounded-xl border border-line bg-white p-3`}
        >
          <Code text={code} />
        </View>
        <View style={[tw`shrink grow gap-1`, { flexBasis: 112 * textScale }]}>
          <Text color="muted" style={tw`grow pb-1`}>
            {t(`samples.${name}.detail`)}
          </Text>
          <Button
            variant="secondary"
            label={t('samples.tryIt')}
            accessibilityHint={title}
            onPress={() => onCodes([{ text: code }], { lasting: true })}
          />
        </View>
      </View>
      {status && <Notice role="alert" tone="bad" title={status.text} />}
    </Card>
  );
}
