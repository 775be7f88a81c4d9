import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import BatteryTestRow from '../../components/tests/BatteryTestRow.jsx';
import Button from '../../components/ui/Button.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import List from '../../components/ui/List.jsx';
import Pill from '../../components/ui/Pill.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import ReportActions from '../../components/reports/ReportActions.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useAssetOrLeave } from '../../components/assets/useAssetOrLeave.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import {
  endRound,
  selectRoundProgress,
  setRoundSteps,
} from '../../Store/rounds.js';
import { batteryInRound } from './batteryInRound.js';
import BatteryPicker from './BatteryPicker.jsx';
import RoundOverview from './RoundOverview.jsx';

const GROUPS = {
  needWork: ({ test }) => test && test.batteryVerdict !== 'good',
  notTested: ({ test }) => !test,
  good: ({ test }) => test?.batteryVerdict === 'good',
};

const rowsOf = batteries =>
  Object.entries(GROUPS).flatMap(([group, belongs]) => {
    const members = batteries.filter(belongs);
    return members.length ? [{ group }, ...members] : [];
  });

function Summary({ asset, steps, navigation }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const format = useFormat();
  const dispatch = useDispatch();
  const [choosing, setChoosing] = useState(false);
  const progress = useSelector(state =>
    selectRoundProgress(state, asset.id, steps),
  );

  // The round ends only once its summary shows, so a restart just before still leads here.
  const end = useAction(() => dispatch(endRound(asset.id)));
  const onShown = useEffectEvent(end.run);
  useEffect(() => {
    onShown();
  }, []);

  const reopen = useAction(async position => {
    await dispatch(setRoundSteps(asset.id, [...steps, { goTo: position }]));
    navigation.replace('Round', { assetId: asset.id });
  });

  function renderRow({ item }) {
    if (item.group) {
      return (
        <SectionTitle style={tw`pt-1`}>
          {t(`summary.${item.group}`)}
        </SectionTitle>
      );
    }
    if (item.test) {
      return <BatteryTestRow test={item.test} asset={asset} />;
    }
    const { title, subtitle, icon } = batteryInRound(t, format, item);
    return (
      <RecordRow
        icon={icon}
        title={title}
        pill={<Pill label={subtitle} />}
        detail={t('summary.testNow')}
        onPress={() => reopen.run(item.position)}
      />
    );
  }

  return (
    <Screen scroll={false} footer={<ReportActions assetId={asset.id} />}>
      <List
        data={rowsOf(progress.batteries)}
        keyExtractor={row => row.group ?? String(row.position)}
        renderItem={renderRow}
        header={
          <>
            <ErrorNotice error={end.error ?? reopen.error} />
            <RoundOverview asset={asset} progress={progress} />
            <Button
              variant="secondary"
              icon={RotateCcw}
              label={t('summary.retest')}
              onPress={() => setChoosing(true)}
            />
          </>
        }
      />
      {choosing && (
        <BatteryPicker
          batteries={progress.batteries}
          onPick={reopen.run}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

export default function RoundSummaryScreen({ route, navigation }) {
  const { t } = useTranslation('fleet');
  const { assetId, steps } = route.params;
  const asset = useAssetOrLeave(assetId);
  useHeader({
    title: t('summary.title'),
    action: {
      icon: Check,
      label: t('common:done'),
      onPress: () => navigation.goBack(),
    },
  });
  return asset ? (
    <Summary asset={asset} steps={steps} navigation={navigation} />
  ) : null;
}
