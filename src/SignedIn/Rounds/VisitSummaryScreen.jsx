import Check from 'lucide-react-native/icons/check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Replace from 'lucide-react-native/icons/replace';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isDue, isFailure } from '../../../rules/standing/findings.js';
import { dotted } from '../../../rules/words/dotted.js';
import Batteries from '../../components/results/Batteries.jsx';
import FindingPill from '../../components/results/FindingPill.jsx';
import FindingRows from '../../components/results/FindingRows.jsx';
import FitNewSheet from '../../components/rounds/FitNewSheet.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useNow } from '../../hooks/useNow.js';
import { batteryName } from '../../present/wording.js';
import { selectGroupById } from '../../Store/groups.js';
import { lastResultText } from './summary/leftOut.js';
import { useFollowUp } from './summary/useFollowUp.js';
import { useVisit } from './summary/useVisit.js';
import VisitActions from './summary/VisitActions.jsx';
import VisitCautions from './summary/VisitCautions.jsx';
import VisitFigures from './summary/VisitFigures.jsx';
import VisitRecord from './summary/VisitRecord.jsx';
import VisitRows from './summary/VisitRows.jsx';

function Summary({ visit, justFinished, now, navigation }) {
  const { asset, standing, testId, stillStands } = visit;
  const { t } = useTranslation('rounds');
  const { tw } = useLook();
  const format = useFormat();
  const followUp = useFollowUp(asset);
  const [fitting, setFitting] = useState(false);
  const { batteries, findings } = standing;
  const leftOut = batteries.filter(({ inLastVisit }) => !inLastVisit);
  const failed = batteries
    .filter(({ status }) => isFailure(status))
    .filter(battery => stillStands(battery) && !standing.ofSamples);

  // A battery that was left out is tested, and any other opens its test.
  function actionFor(battery) {
    const { position, inLastVisit, test } = battery;
    if (!inLastVisit && stillStands(battery)) {
      return () => followUp.run([position]);
    }
    return (
      test && (() => navigation.navigate('TestDetail', { testId: test.id }))
    );
  }

  return (
    <Screen
      scroll={false}
      footer={
        <VisitActions
          testId={testId}
          toTest={leftOut.filter(stillStands)}
          followUp={followUp}
        />
      }
    >
      <List
        header={
          <>
            <VisitFigures
              standing={standing}
              leftOut={leftOut}
              justFinished={justFinished}
            />
            <VisitCautions asset={asset} standing={standing} />
            <Batteries
              ofVisit
              asset={asset}
              standing={standing}
              now={standing.visit.endTime}
              onPress={position => actionFor(batteries[position - 1])?.()}
            />
            {findings.some(finding => !isDue(finding)) && (
              <SectionTitle spaced>{t('history:findings')}</SectionTitle>
            )}
            <FindingRows withoutDue asset={asset} standing={standing} now={now}>
              {failed.length > 0 && (
                <Button
                  variant="quiet"
                  icon={Replace}
                  label={t('fit.open')}
                  onPress={() => setFitting(true)}
                />
              )}
            </FindingRows>
            {leftOut.length > 0 && (
              <SectionTitle spaced>{t('summary.leftOut')}</SectionTitle>
            )}
          </>
        }
        data={leftOut}
        keyExtractor={({ position }) => String(position)}
        renderItem={({ item }) => (
          <RecordRow
            title={batteryName(t, item, asset)}
            detail={lastResultText(item, { t, format })}
            pill={<FindingPill status="untested" />}
            onPress={actionFor(item)}
          />
        )}
        ListFooterComponent={
          <View style={[tw`gap-3`, leftOut.length > 0 && tw`pt-3`]}>
            <VisitRecord asset={asset} standing={standing} now={now} />
            <VisitRows
              asset={asset}
              standing={standing}
              onRetest={batteries.every(stillStands) && followUp.run}
            />
          </View>
        }
      />
      {fitting && (
        <FitNewSheet
          asset={asset}
          positions={failed.map(({ position }) => position)}
          onClose={() => setFitting(false)}
        />
      )}
    </Screen>
  );
}

// Its parameters are {testId, justFinished?}, where the test is any of the visit's.
export default function VisitSummaryScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('rounds');
  const format = useFormat();
  const now = useNow();
  const visit = useVisit(params.testId, now);
  const { asset, standing } = visit;
  const group = useSelector(state => selectGroupById(state, asset?.groupId));

  useHeader({
    title: asset?.name ?? t('summary.title'),
    subtitle:
      standing && dotted([group?.name, format.day(standing.visit.endTime)]),
    action: params.justFinished && {
      icon: Check,
      label: t('common:done'),
      onPress: () => navigation.goBack(),
    },
  });

  return standing ? (
    <Summary
      key={params.testId}
      visit={visit}
      justFinished={params.justFinished}
      now={now}
      navigation={navigation}
    />
  ) : (
    <Screen>
      <EmptyState
        icon={ClipboardX}
        title={t('summary.gone.title')}
        hint={t('summary.gone.hint')}
      >
        <Button label={t('common:goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
