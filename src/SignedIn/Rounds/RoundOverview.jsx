import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { assetStanding, positionOf } from '../../../rules/history.js';
import BarsCard from '../../components/charts/BarsCard.jsx';
import { VERDICT_ICONS } from '../../components/ui/icons.js';
import Notice from '../../components/ui/Notice.jsx';
import StatTile from '../../components/ui/StatTile.jsx';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { VERDICT_TONES } from '../../look/tokens.js';
import { MOST_LINES } from '../../present/chartGeometry.js';
import { positionsText } from '../../present/wording.js';
import { hasWrongSetting } from './batteryInRound.js';

const TILES = [
  { verdict: 'good', labelKey: 'battery:verdicts.good' },
  { verdict: 'charge_retest', labelKey: 'home:tiles.retest' },
  { verdict: 'replace', labelKey: 'home:tiles.replace' },
];

function WrongSetting({ tests }) {
  const { t } = useTranslation('battery');
  const positions = tests.filter(hasWrongSetting).map(positionOf);
  return (
    positions.length > 0 && (
      <Notice
        tone="bad"
        title={t('cautions.voltageSetting.title')}
        body={
          positionsText(t, positions) ?? t('count', { count: positions.length })
        }
      />
    )
  );
}

export default function RoundOverview({ asset, progress }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const [tapped, setTapped] = useState(null);
  const tests = useMemo(
    () => progress.batteries.map(({ test }) => test).filter(Boolean),
    [progress],
  );
  const standing = useMemo(() => assetStanding(asset, tests), [asset, tests]);
  return (
    <>
      <View>
        <Text size="xl" weight="bold">
          {asset.name}
        </Text>
        <Text color="muted">
          {t('summary.tested', {
            tested: tests.length,
            all: asset.batteryCount,
          })}
        </Text>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {TILES.map(({ verdict, labelKey }) => {
          const tone = VERDICT_TONES[verdict];
          const count = tests.filter(
            test => VERDICT_TONES[test.batteryVerdict] === tone,
          ).length;
          return (
            <StatTile
              key={verdict}
              tone={count ? tone : 'neutral'}
              icon={VERDICT_ICONS[verdict]}
              figure={count}
              label={t(labelKey)}
            />
          );
        })}
      </View>
      <WrongSetting tests={tests} />
      {asset.batteryCount > MOST_LINES && standing.weakest && (
        <BarsCard standing={standing} chosen={tapped} onChoose={setTapped} />
      )}
    </>
  );
}
