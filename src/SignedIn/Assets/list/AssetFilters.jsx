import Archive from 'lucide-react-native/icons/archive';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import { useTranslation } from 'react-i18next';
import MatchesElsewhere from '../../../components/groups/MatchesElsewhere.jsx';
import Chips from '../../../components/ui/Chips.jsx';
import { kindIcon } from '../../../components/ui/icons.js';
import SearchBox from '../../../components/ui/SearchBox.jsx';
import { assetsMatching } from '../../../Store/assets.js';
import { ARCHIVED, UNGROUPED } from './useAssetFilter.js';

const OTHER_CHIPS = {
  [UNGROUPED]: { words: 'groups:none', icon: FolderMinus },
  [ARCHIVED]: { words: 'archived', icon: Archive },
};

// The search box and chips of a useAssetFilter.
export default function AssetFilters({ filter }) {
  const { t } = useTranslation('assetList');
  const { search, chips, activeCount } = filter;
  const { typed, setTyped, query, groupId } = search;
  const options = chips.map(value => ({
    value,
    label: t(OTHER_CHIPS[value]?.words ?? `battery:kinds.${value}`),
    icon: OTHER_CHIPS[value]?.icon ?? kindIcon(value),
  }));
  const hasMoreToFind = activeCount > 1 || chips.length > 0 || groupId !== null;
  return (
    <>
      {(hasMoreToFind || typed !== '') && (
        <SearchBox
          value={typed}
          onChangeText={setTyped}
          placeholder={t('home:searchHint')}
        />
      )}
      {chips.length > 0 && (
        <Chips
          scroll
          label={t('show')}
          options={[{ value: null, label: t('all') }, ...options]}
          value={filter.chip}
          onChange={filter.setChip}
        />
      )}
      <MatchesElsewhere
        search={search}
        selectHasAny={state =>
          assetsMatching(state, query).length >
          assetsMatching(state, query, groupId).length
        }
      />
    </>
  );
}
