import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '../../../../rules/words/dotted.js';
import Batteries from '../../../components/results/Batteries.jsx';
import FindingPill from '../../../components/results/FindingPill.jsx';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import SectionTitle from '../../../components/ui/SectionTitle.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { ageText, batteriesAsFound } from '../../../present/batteryFacts.js';
import { healthFigure } from '../../../present/rowSummaries.js';
import { batteryKindText } from '../../../present/wording.js';

function nextTestText({ archived, lists, dueTime }, now, { t, format }) {
  if (lists.includes('due')) {
    return t('dueNow');
  }
  return dueTime && !archived
    ? t('nextTest', { date: format.shortDay(dueTime, now) })
    : null;
}

function OnlyBattery({ battery: { test, status, life }, now, onPress }) {
  const { t } = useTranslation('battery');
  const format = useFormat();
  const facts = [
    batteryKindText(t, test),
    t('cca', { cca: test.ratedCca }),
    ageText(life, now, { t }),
  ];
  return (
    <Rows>
      <RecordRow
        chevron
        icon={BatteryMedium}
        title={healthFigure(test, { t, format })}
        detail={dotted(facts)}
        pill={<FindingPill status={status} />}
        onPress={() => onPress(1)}
      />
    </Rows>
  );
}

// `onPress` gets a position.
export default function BatterySection({ asset, standing, now, onPress }) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  const format = useFormat();
  const batteries = batteriesAsFound(standing);
  const hasOne = batteries.length === 1;
  if (hasOne && !batteries[0].test) {
    return null;
  }
  return (
    <View style={tw`gap-2 pt-1`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <SectionTitle>
          {t(hasOne ? 'battery:battery' : 'battery:batteries')}
        </SectionTitle>
        {!asset.sharedBy && (
          <Text size="xs" color="muted">
            {nextTestText(standing, now, { t, format })}
          </Text>
        )}
      </View>
      {hasOne ? (
        <OnlyBattery battery={batteries[0]} now={now} onPress={onPress} />
      ) : (
        <Batteries
          asset={asset}
          standing={standing}
          now={now}
          onPress={onPress}
        />
      )}
    </View>
  );
}
