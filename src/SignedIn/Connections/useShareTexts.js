import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { scopeOf } from '../../../rules/accounts/shares.js';
import { selectGroupsInShare } from '../../Store/connections/sharing.js';

const MOST_NAMED = 3;

function keyOf(share, groupCount) {
  const scope = scopeOf(share) ?? 'unchosen';
  if (scope === 'groups' && groupCount === 0) {
    return 'none';
  }
  return groupCount > MOST_NAMED ? 'manyGroups' : scope;
}

// What each side shares, in a few words.
export function useShareTexts({ share, theirScope }) {
  const { t } = useTranslation('sharing');
  const groups = useSelector(state => selectGroupsInShare(state, share));
  return {
    ours: t(`ours.${keyOf(share, groups.length)}`, {
      count: groups.length,
      names: groups.map(({ name }) => name).join(', '),
    }),
    theirs: t(`theirs.${theirScope ?? 'unchosen'}`),
  };
}
