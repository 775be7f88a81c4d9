import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link2 from 'lucide-react-native/icons/link-2';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import RecentRow from '../../components/tests/RecentRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import { useRecentRows } from '../../components/tests/useRecentRows.js';
import { selectConnectionById } from '../../Store/connections.js';
import ConnectionDialog from './ConnectionDialog.jsx';

const renderRow = ({ item }) => <RecentRow row={item} />;

function SharedTests({ connection, onRevoke }) {
  const { t } = useTranslation('connections');
  const { tw } = useLook();
  const format = useFormat();
  const admin = useIsAdmin();
  const [query, setQuery] = useState('');
  const { rows, showMore } = useRecentRows({
    query,
    sharedBy: connection.id,
  });
  const pullToSync = usePullToSync();
  const name = connection.organizationName;
  const whyEmpty = query ? 'home:noMatch' : 'tests.empty';

  return (
    <List
      data={rows}
      renderItem={renderRow}
      onEndReached={showMore}
      {...pullToSync}
      header={
        <>
          <Card flush>
            <MenuRow
              icon={Link2}
              tone="good"
              title={name}
              subtitle={t('since', {
                date: format.date(connection.acceptedAt),
              })}
            />
            {admin && (
              <Button
                variant="dangerOutline"
                icon={Unlink}
                label={t('revoke.action')}
                onPress={onRevoke}
                style={tw`mx-4 mb-3 mt-1`}
              />
            )}
          </Card>
          {(query !== '' || rows.length > 0) && (
            <>
              <SectionTitle>{t('tests.heading')}</SectionTitle>
              <SearchBox
                value={query}
                onChangeText={setQuery}
                placeholder={t('home:searchHint')}
              />
            </>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={query ? SearchX : ClipboardList}
          title={t(`${whyEmpty}.title`)}
          hint={t(`${whyEmpty}.hint`, { name })}
        />
      }
    />
  );
}

export default function SharedTestsScreen({ navigation, route }) {
  const { t } = useTranslation('connections');
  const connection = useSelector(state =>
    selectConnectionById(state, route.params.connectionId),
  );
  const [revoking, setRevoking] = useState(null);
  const leave = () => navigation.popTo('Connections');
  useHeader({ title: t('tests.title') });

  return (
    <Screen scroll={!connection}>
      {connection ? (
        <SharedTests
          connection={connection}
          onRevoke={() => setRevoking(connection)}
        />
      ) : (
        <EmptyState
          icon={Unlink}
          tone="neutral"
          title={t('ended.title')}
          hint={t('ended.hint')}
        >
          <Button label={t('ended.action')} onPress={leave} />
        </EmptyState>
      )}
      {revoking && (
        <ConnectionDialog
          step="revoke"
          connection={revoking}
          onDone={leave}
          onClose={() => setRevoking(null)}
        />
      )}
    </Screen>
  );
}
