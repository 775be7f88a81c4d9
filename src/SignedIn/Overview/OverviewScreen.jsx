import FileText from 'lucide-react-native/icons/file-text';
import Folders from 'lucide-react-native/icons/folders';
import Sheet from 'lucide-react-native/icons/sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import PeriodChooser from '../../components/dates/PeriodChooser.jsx';
import ExportSheet from '../../components/export/ExportSheet.jsx';
import GroupSheet from '../../components/groups/GroupSheet.jsx';
import Button from '../../components/ui/Button.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { usualContents } from '../../report/fleet/contents.js';
import { selectGroups } from '../../Store/groups.js';
import ConditionCard from './ConditionCard.jsx';
import Counting from './Counting.jsx';
import Orders from './Orders.jsx';
import Technicians from './Technicians.jsx';
import { useOverview } from './useOverview.js';
import WorkFigures from './WorkFigures.jsx';

export default function OverviewScreen({ route, navigation }) {
  const { t } = useTranslation('overview');
  const { tw } = useLook();
  const { overview, group, choice, now, ...work } = useOverview(route.params);
  const hasGroups = useSelector(state => selectGroups(state).length > 0);
  const [sheet, setSheet] = useState(null);
  const page = useRef(null);
  const closeSheet = () => setSheet(null);
  useHeader({
    title: t('title'),
    subtitle: hasGroups && (group?.name ?? t('groups:all')),
    action: hasGroups && {
      icon: Folders,
      label: t('groups:choose'),
      onPress: () => setSheet('groups'),
    },
  });

  function choosePeriod(period) {
    navigation.setParams({ period });
    page.current?.scrollTo({ y: 0, animated: false });
  }

  const open = figure =>
    navigation.navigate('OverviewRecords', { ...choice, ...figure });
  const openReport = () =>
    navigation.navigate('ReportPreview', {
      fleet: { ...choice, now, contents: usualContents(overview) },
    });

  const footer = (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        icon={FileText}
        label={t('report:preview.title')}
        disabled={!overview}
        onPress={openReport}
        style={tw`min-w-[48%] shrink grow`}
      />
      <Button
        variant="secondary"
        icon={Sheet}
        label={t('export')}
        onPress={() => setSheet('export')}
        style={tw`min-w-[48%] shrink grow`}
      />
    </View>
  );

  return (
    <Screen footer={footer} scrollProps={{ ref: page }}>
      <PeriodChooser value={choice.period} onChange={choosePeriod} />
      {overview ? (
        <>
          <ConditionCard overview={overview} now={now} onOpen={open} />
          <WorkFigures
            overview={overview}
            period={choice.period}
            onOpen={open}
          />
          <Orders overview={overview} now={now} onOpen={open} />
          <Technicians overview={overview} onOpen={open} />
        </>
      ) : (
        <Counting {...work} />
      )}
      {sheet === 'groups' && (
        <GroupSheet
          value={choice.groupId}
          onPick={groupId => navigation.setParams({ groupId })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'export' && <ExportSheet {...choice} onClose={closeSheet} />}
    </Screen>
  );
}
