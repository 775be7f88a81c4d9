import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { listsBy } from '../../../rules/support/listsBy.js';
import { dotted } from '../../../rules/words/dotted.js';
import { useAudience } from '../../components/connections/useAudience.js';
import { groupsNamedLike } from '../../components/groups/groupsNamedLike.js';
import { scheduleText } from '../../components/groups/intervalText.js';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { selectAssetList } from '../../Store/assets.js';
import { selectGroups } from '../../Store/groups.js';

const SEARCH_FROM_GROUPS = 9;

function GroupRow({ group, count, onPress }) {
  const { t } = useTranslation('groups');
  const audience = useAudience();
  const days = group.testIntervalDays;
  return (
    <RecordRow
      icon={Folder}
      tone="info"
      title={group.name}
      detail={dotted([
        t('assetList:count', { count }),
        audience.text(group.id),
        Number.isInteger(days) && scheduleText(t, days),
        group.email,
      ])}
      onPress={onPress}
    />
  );
}

export default function GroupsScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const groups = useSelector(selectGroups);
  const assets = useSelector(state => selectAssetList(state, {}));
  const byGroup = useMemo(
    () => listsBy(assets, ({ groupId }) => groupId),
    [assets],
  );
  const [typed, setTyped] = useState('');
  useHeader({ title: t('title') });

  function add() {
    setTyped('');
    navigation.navigate('EditGroup');
  }

  const renderGroup = ({ item }) => (
    <GroupRow
      group={item}
      count={byGroup.get(item.id)?.length ?? 0}
      onPress={() => navigation.navigate('EditGroup', { groupId: item.id })}
    />
  );

  return (
    <Screen
      scroll={false}
      footer={<Button icon={Plus} label={t('form.addTitle')} onPress={add} />}
    >
      <List
        data={groupsNamedLike(typed, groups)}
        renderItem={renderGroup}
        header={
          (typed !== '' || groups.length >= SEARCH_FROM_GROUPS) && (
            <SearchBox value={typed} onChangeText={setTyped} />
          )
        }
        empty={
          typed ? (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('noMatch')}
              hint={t('noMatchHint')}
            />
          ) : (
            <EmptyState
              icon={Folders}
              title={t('emptyTitle')}
              hint={t('emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
