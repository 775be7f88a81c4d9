import { useFocusEffect } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import { selectConnectionGroups } from '../../Store/connections.js';
import { syncNow } from '../../Store/syncStatus.js';
import ConnectionDialog from './ConnectionDialog.jsx';
import ConnectionRow from './ConnectionRow.jsx';
import OurCode from './OurCode.jsx';
import RequestSheet from './RequestSheet.jsx';

// One list, in which a group's first row carries the group's heading.
const rowsOf = groups =>
  Object.entries(groups).flatMap(([group, connections]) =>
    connections.map((connection, index) => ({
      id: connection.id,
      connection,
      group,
      first: index === 0,
    })),
  );

export default function ConnectionsScreen() {
  const { t } = useTranslation('connections');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const admin = useIsAdmin();
  const groups = useSelector(selectConnectionGroups);
  const pullToSync = usePullToSync();
  const [connecting, setConnecting] = useState(false);
  const [question, setQuestion] = useState(null);
  useHeader({ title: t('common:tabs.connections') });

  useFocusEffect(
    useCallback(() => {
      dispatch(syncNow());
    }, [dispatch]),
  );

  const renderRow = ({ item: { connection, group, first } }) => (
    <>
      {first && (
        <SectionTitle style={tw`pb-3 pt-2`}>
          {t(`groups.${group}`)}
        </SectionTitle>
      )}
      <ConnectionRow
        connection={connection}
        onAsk={step => setQuestion({ step, connection })}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      footer={
        admin && (
          <Button
            icon={Plus}
            label={t('request.open')}
            onPress={() => setConnecting(true)}
          />
        )
      }
    >
      <List
        cards
        data={rowsOf(groups)}
        renderItem={renderRow}
        {...pullToSync}
        header={<OurCode />}
        empty={
          <EmptyState
            icon={Link2}
            title={t('empty.title')}
            hint={t(admin ? 'empty.hint' : 'empty.technicianHint')}
          />
        }
      />
      <RequestSheet visible={connecting} onClose={() => setConnecting(false)} />
      {question && (
        <ConnectionDialog {...question} onClose={() => setQuestion(null)} />
      )}
    </Screen>
  );
}
