import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import Scanner from '../../components/scanner/Scanner.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAssetOrLeave } from '../../components/assets/useAssetOrLeave.js';
import { selectRoundSteps } from '../../Store/rounds.js';
import BatteryPicker from './BatteryPicker.jsx';
import RoundProgress from './RoundProgress.jsx';
import { useRound } from './useRound.js';

// The status and two rows of controls.
const FOOT_HEIGHT = 236;

function Round({ asset, navigation }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const store = useStore();
  const [choosing, setChoosing] = useState(false);
  const choose = useCallback(() => setChoosing(true), []);
  const round = useRound(asset.id, { held: choosing });
  const { position, batteries, scans, testedCount } = round.progress;
  const hasTests = testedCount > 0;

  const finish = useCallback(() => {
    const steps = selectRoundSteps(store.getState(), asset.id);
    if (hasTests) {
      navigation.replace('RoundSummary', { assetId: asset.id, steps });
    } else {
      navigation.goBack();
    }
  }, [navigation, store, asset.id, hasTests]);

  useEffect(() => {
    if (position === null) {
      finish();
    }
  }, [position, finish]);

  const lastPosition = scans.at(-1)?.position;
  const isRetest = Boolean(batteries[position - 1]?.test);
  const controls = [
    {
      label: t('round.retest'),
      disabled: !lastPosition || lastPosition === position,
      onPress: () => round.goTo(lastPosition),
    },
    { label: t(isRetest ? 'round.keep' : 'round.skip'), onPress: round.skip },
    { label: t('round.finish'), disabled: !hasTests, onPress: finish },
  ];

  return (
    <>
      <Scanner
        kind="tester"
        title={t(isRetest ? 'round.retestTitle' : 'round.title', {
          position: position ?? batteries.length,
          all: batteries.length,
        })}
        hint={asset.name}
        status={round.status}
        banner={<RoundProgress progress={round.progress} onPress={choose} />}
        footHeight={FOOT_HEIGHT}
        onCodes={round.onCodes}
        onClose={() => navigation.goBack()}
      >
        {({ noCamera }) =>
          !noCamera && (
            <View style={tw`gap-2`}>
              <ErrorNotice error={round.error} onRetry={round.retry} />
              {round.saveSameReadings ? (
                <Button
                  icon={CopyPlus}
                  variant="onCamera"
                  label={t('round.sameReadings')}
                  onPress={round.saveSameReadings}
                />
              ) : null}
              <View style={tw`flex-row flex-wrap gap-2`}>
                {controls.map((control, index) => (
                  <Button
                    key={index}
                    variant="onCamera"
                    style={tw`min-w-[30%] grow px-1`}
                    {...control}
                  />
                ))}
              </View>
            </View>
          )
        }
      </Scanner>
      {choosing && (
        <BatteryPicker
          batteries={batteries}
          value={position}
          onPick={round.goTo}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export default function RoundScreen({ route, navigation }) {
  const asset = useAssetOrLeave(route.params.assetId);
  return asset ? <Round asset={asset} navigation={navigation} /> : null;
}
