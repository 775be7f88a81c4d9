import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice.jsx';
import { namesOf, useAudience } from './useAudience.js';

const once = items => [...new Set(items)];

// Who will see `count` assets that are put in `groupIds`, and who will stop seeing them as they
// leave `leftIds`. It draws nothing where none of those groups is shared.
export default function WhoWillSee({ groupIds, leftIds = [], count = 1 }) {
  const { t } = useTranslation('sharing');
  const audience = useAudience();
  const [toIds, fromIds] = [once(groupIds), once(leftIds)];
  const sharedIds = toIds.filter(audience.isShared);
  const viewers = once(sharedIds.flatMap(audience.of));
  const lost = audience.lost(fromIds, toIds);
  return (
    <>
      {viewers.length > 0 && (
        <Notice
          role="status"
          tone="info"
          icon={Eye}
          title={t('sharedWith', { names: namesOf(viewers) })}
          body={t(toIds.length > 1 ? 'willSeeTheirs' : 'willSee', { count })}
        />
      )}
      {lost.length > 0 && (
        <Notice
          role="status"
          tone="neutral"
          icon={EyeOff}
          title={t('notSharedWith', { names: namesOf(lost) })}
          body={[
            t('willLose', { count }),
            fromIds.some(audience.isClosed) && t('adminMovesBack', { count }),
          ]
            .filter(Boolean)
            .join(' ')}
        />
      )}
    </>
  );
}
