import Folders from 'lucide-react-native/icons/folders';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../ui/Notice.jsx';

// Says when the chosen group hides matches of a `useGroupSearch`. `selectHasAny(state)` tells whether it does.
export default function MatchesElsewhere({ search, selectHasAny }) {
  const { t } = useTranslation('groups');
  const { query, groupId, widened, widen, narrow } = search;
  const hasAny = useSelector(
    state => Boolean(query && groupId) && selectHasAny(state),
  );
  if (widened) {
    return (
      <Notice
        tone="info"
        icon={Folders}
        title={t('searchingAll')}
        onDismiss={narrow}
      />
    );
  }
  return (
    hasAny && (
      <Notice
        role="status"
        tone="info"
        icon={Folders}
        title={t('elsewhere')}
        action={{ label: t('showElsewhere'), onPress: widen }}
      />
    )
  );
}
