import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import Rows from '../../components/ui/Rows.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import RecentRow from '../../components/tests/RecentRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import { useRecentRows } from '../../components/tests/useRecentRows.js';
import { selectConnectionById } from '../../Store/connections/connections.js';
import BothShares from './BothShares.jsx';
import EndDialog from './EndDialog.jsx';

const renderRow = ({ item }) => <RecentRow row={item} />;

function SharedTests({ connection }) {
  const { t } = useTranslation('connections');
  const [query, setQuery] = useState('');
  const { rows, showMore } = useRecentRows({
    query,
    sharedBy: connection.id,
  });
  const pullToSync = usePullToSync();
  const name = connection.organizationName;
  const sharesAny = ['all', 'groups'].includes(connection.theirScope);
  const whyNone = sharesAny ? 'tests.empty' : 'tests.unshared';
  const whyEmpty = query ? 'home:noMatch' : whyNone;

  return (
    <List
      data={rows}
      renderItem={renderRow}
      onEndReached={showMore}
      {...pullToSync}
      header={
        <>
          <BothShares connection={connection} />
          {(query !== '' || rows.length > 0) && (
            <>
              <SectionTitle spaced>{t('tests.heading')}</SectionTitle>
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

export default function ConnectionScreen({ navigation, route }) {
  const { t } = useTranslation('connections');
  const format = useFormat();
  const admin = useIsAdmin();
  const connection = useSelector(state =>
    selectConnectionById(state, route.params.connectionId),
  );
  const [showsMenu, setShowsMenu] = useState(false);
  const [revoking, setRevoking] = useState(null);
  const leave = () => navigation.popTo('Connections');
  useHeader({
    title: connection?.organizationName ?? t('common:tabs.connections'),
    subtitle:
      connection && t('since', { date: format.date(connection.acceptedAt) }),
    action: admin &&
      connection && {
        icon: Ellipsis,
        label: t('history:menu.open'),
        onPress: () => setShowsMenu(true),
      },
  });

  async function askToRevoke() {
    setShowsMenu(false);
    await modalGone();
    setRevoking(connection);
  }

  return (
    <Screen scroll={!connection}>
      {connection ? (
        <SharedTests connection={connection} />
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
      <Sheet
        visible={showsMenu && connection}
        title={connection?.organizationName}
        onClose={() => setShowsMenu(false)}
      >
        <Rows>
          <MenuRow
            icon={Unlink}
            tone="bad"
            title={t('revoke.action')}
            subtitle={t('revoke.hint')}
            onPress={askToRevoke}
          />
        </Rows>
      </Sheet>
      {revoking && (
        <EndDialog
          step="revoke"
          connection={revoking}
          onDone={leave}
          onClose={() => setRevoking(null)}
        />
      )}
    </Screen>
  );
}
