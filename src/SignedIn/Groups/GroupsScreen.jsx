import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAudience } from '../../components/connections/useAudience.js';
import { groupsNamedLike } from '../../components/groups/groupsNamedLike.js';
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

function countByGroup(assets) {
  const counts = new Map();
  for (const { groupId } of assets) {
    counts.set(groupId, (counts.get(groupId) ?? 0) + 1);
  }
  return counts;
}

function GroupRow({ group, count, onPress }) {
  const { t } = useTranslation('groups');
  const audience = useAudience();
  const days = group.testIntervalDays;
  return (
    <RecordRow
      icon={Folder}
      tone="info"
      title={group.name}
      detail={[
        t('assetList:count', { count }),
        audience.text(group.id),
        days > 0 && t('interval.every', { count: days }),
        days === 0 && t('interval.neverDue'),
        group.email,
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={onPress}
    />
  );
}

export default function GroupsScreen({ navigation }) {
  const { t } = useTranslation('groups');
  const groups = useSelector(selectGroups);
  const assets = useSelector(state => selectAssetList(state, {}));
  const counts = useMemo(() => countByGroup(assets), [assets]);
  const [typed, setTyped] = useState('');
  useHeader({ title: t('title') });

  function add() {
    setTyped('');
    navigation.navigate('EditGroup');
  }

  const renderGroup = ({ item }) => (
    <GroupRow
      group={item}
      count={counts.get(item.id) ?? 0}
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
