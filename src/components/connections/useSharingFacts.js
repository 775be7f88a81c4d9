import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectJoinedAssets } from '../../Store/assets.js';
import { selectConnections } from '../../Store/account/session.js';
import { namesOf, useAudience } from './useAudience.js';

// For <Facts>: who sees one of our assets, and whose tests count for it.
export function useSharingFacts(asset) {
  const { t } = useTranslation('sharing');
  const audience = useAudience();
  const connections = useSelector(selectConnections);
  const joined = useSelector(state => selectJoinedAssets(state, asset.id));

  function testerOf(theirs) {
    const name = namesOf(
      connections.filter(({ id }) => id === theirs.sharedBy),
    );
    return theirs.name === asset.name
      ? name
      : t('facts.knownAs', { name, asset: theirs.name });
  }

  return asset.sharedBy
    ? []
    : [
        {
          label: t('facts.sharedWith'),
          value: namesOf(audience.of(asset.groupId)),
        },
        { label: t('facts.testedBy'), value: joined.map(testerOf).join('\n') },
      ];
}
