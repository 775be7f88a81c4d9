import { useSelector } from 'react-redux';
import { selectAssets } from '../../../Store/assets.js';
import { selectAssetsInShare } from '../../../Store/connections/sharing.js';

// Of our `count` assets, a share covers `seen`.
export function useShareCounts(share) {
  return {
    seen: useSelector(state => selectAssetsInShare(state, share).length),
    count: useSelector(state => selectAssets(state).length),
  };
}
