import { useIsFocused } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { dotted } from '../../../rules/words/dotted.js';
import { useAssetOrLeave } from '../../components/assets/useAssetOrLeave.js';
import Scanner from '../../components/scanner/Scanner.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { finishRound } from '../../Store/rounds/roundEdits.js';
import { setRoundJobNumber } from '../../Store/rounds/roundScans.js';
import BatteryPicker from './BatteryPicker.jsx';
import JobNumberSheet from './JobNumberSheet.jsx';
import RoundControls from './RoundControls.jsx';
import RoundProgress from './RoundProgress.jsx';
import { useRound } from './useRound.js';
import { useRoundScanner } from './useRoundScanner.js';

// The status and two rows of controls.
const FOOT_HEIGHT = 236;

function titleOf(t, { asset, round, position, isRetest }) {
  const isNew = position in (round.fitting?.serials ?? {});
  const kind = (isRetest && 'retest') || (isNew ? 'new' : 'next');
  return dotted([
    t(`title.${kind}`, { position, count: asset.batteryCount }),
    asset.batteryLabels?.[position - 1],
  ]);
}

function showResult(navigation, asset, testId) {
  const route = asset.batteryCount > 1 ? 'VisitSummary' : 'TestDetail';
  const cameFromIt = navigation.getState().routes.at(-2)?.name === route;
  navigation[cameFromIt ? 'popTo' : 'replace'](route, {
    testId,
    justFinished: true,
  });
}

function Round({ asset, params, navigation }) {
  const { t } = useTranslation('rounds');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState(null);
  const choose = useCallback(() => setSheet('batteries'), []);
  const { round, progress, standing, testId, isStale } = useRound(params);
  const { position, batteries } = progress;
  // A frame that arrives as the screen leaves must not open the round again.
  const held = !useIsFocused() || Boolean(sheet) || isStale;
  const scanner = useRoundScanner({ asset, round, progress, standing, held });
  const isRetest = batteries.some(
    battery => battery.position === position && battery.test,
  );

  // The result shows first, so that a restart just before still leads to it.
  const finish = useAction(() => {
    if (testId) {
      showResult(navigation, asset, testId);
    } else {
      navigation.goBack();
    }
    return dispatch(finishRound(round));
  });
  const onLastBattery = useEffectEvent(finish.run);
  useEffect(() => {
    if (position === null) {
      onLastBattery();
    }
  }, [position]);

  // A phone that was put away on this screen wakes at the next visit.
  useEffect(() => {
    if (isStale) {
      navigation.goBack();
    }
  }, [isStale, navigation]);

  const job = round.jobNumber && t('job.named', { job: round.jobNumber });
  return (
    <>
      <Scanner
        kind="tester"
        title={titleOf(t, {
          asset,
          round,
          position: position ?? batteries.at(-1)?.position,
          isRetest,
        })}
        hint={dotted([asset.name, job])}
        status={scanner.status}
        banner={
          <>
            {batteries.length > 1 && (
              <RoundProgress
                progress={progress}
                standing={standing}
                onPress={choose}
              />
            )}
            <IconButton
              icon={ClipboardPen}
              color={job ? 'black' : 'white'}
              label={t('job.title')}
              onPress={() => setSheet('job')}
              style={job ? tw`bg-white` : tw`bg-glass`}
            />
          </>
        }
        footHeight={FOOT_HEIGHT}
        onCodes={scanner.onCodes}
        onClose={() => navigation.goBack()}
      >
        {({ noCamera }) =>
          !noCamera && (
            <RoundControls
              progress={progress}
              scanner={scanner}
              isRetest={isRetest}
              onFinish={finish.run}
            />
          )
        }
      </Scanner>
      {sheet === 'batteries' && (
        <BatteryPicker
          asset={asset}
          standing={standing}
          batteries={batteries}
          value={position}
          onPick={scanner.goTo}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'job' && (
        <JobNumberSheet
          value={round.jobNumber}
          onSave={jobNumber => dispatch(setRoundJobNumber(round, jobNumber))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

// Its parameters are {assetId, started?}.
export default function RoundScreen({ route: { params }, navigation }) {
  const asset = useAssetOrLeave(params.assetId);
  return asset ? (
    <Round asset={asset} params={params} navigation={navigation} />
  ) : null;
}
