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
import { withSectionTitles } from '../../components/ui/withSectionTitles.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import { selectConnectionSections } from '../../Store/connections/connections.js';
import { syncNow } from '../../Store/syncStatus.js';
import ChooseShareSheet from './ChooseShareSheet.jsx';
import ConnectionRow from './ConnectionRow.jsx';
import EndDialog from './EndDialog.jsx';
import OurCode from './OurCode.jsx';
import RequestSheet from './RequestSheet.jsx';

const rowsOf = sections =>
  Object.entries(sections).flatMap(([section, connections]) =>
    connections.map(connection => ({ id: connection.id, connection, section })),
  );

const QUESTIONS = {
  accept: ChooseShareSheet,
  change: ChooseShareSheet,
  decline: EndDialog,
  withdraw: EndDialog,
};

export default function ConnectionsScreen() {
  const { t } = useTranslation('connections');
  const dispatch = useDispatch();
  const admin = useIsAdmin();
  const sections = useSelector(selectConnectionSections);
  const pullToSync = usePullToSync();
  const [connecting, setConnecting] = useState(false);
  const [question, setQuestion] = useState(null);
  useHeader({ title: t('common:tabs.connections') });

  useFocusEffect(
    useCallback(() => {
      dispatch(syncNow());
    }, [dispatch]),
  );

  const renderRow = ({ item: { connection, section } }) => (
    <ConnectionRow
      connection={connection}
      section={section}
      onAsk={step => setQuestion({ step, connection })}
    />
  );
  const Question = QUESTIONS[question?.step];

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
        data={withSectionTitles(rowsOf(sections), ({ section }) =>
          t(`sections.${section}`),
        )}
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
      {question && <Question {...question} onClose={() => setQuestion(null)} />}
    </Screen>
  );
}
