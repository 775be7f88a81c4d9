import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../rules/words/dotted.js';
import Button from '../../components/ui/Button.jsx';
import Chips from '../../components/ui/Chips.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { periodText } from '../../present/periodText.js';
import Counting from './Counting.jsx';
import { RECORD_LISTS } from './records/recordLists.js';
import { useOverview } from './useOverview.js';

// The records behind one of Overview's figures.
export default function OverviewRecordsScreen({ route, navigation }) {
  const { params } = route;
  const { t } = useTranslation('overview');
  const format = useFormat();
  const { overview, group, error, progress } = useOverview(params);
  const { title, items, Row } = RECORD_LISTS[params.kind];
  const data = useMemo(
    () => (overview ? items(overview, params, t) : []),
    [overview, items, params, t],
  );
  useHeader({
    title: title(params, t),
    subtitle: dotted([periodText(params.period, { t, format }), group?.name]),
  });

  const header = overview && params.kind === 'work' && (
    <Chips
      label={t('records.work')}
      options={Object.keys(overview.work).map(value => ({
        value,
        label: t(`work.${value}`),
      }))}
      value={params.figure}
      onChange={figure => navigation.setParams({ figure })}
    />
  );
  const empty = overview ? (
    <EmptyState
      icon={Inbox}
      tone="neutral"
      title={t('records.none')}
      hint={t('records.noneHint')}
    >
      <Button
        variant="secondary"
        label={t('common:goBack')}
        onPress={navigation.goBack}
      />
    </EmptyState>
  ) : (
    <Counting error={error} progress={progress} />
  );

  return (
    <Screen scroll={false}>
      <List
        data={data}
        renderItem={({ item }) => <Row item={item} span={overview.span} />}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
