import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { useShareCounts } from './useShareCounts.js';

function countKey(share, count) {
  if (share !== 'all') {
    return 'choice.count';
  }
  return count > 0 ? 'choice.countAll' : 'choice.countNoAssets';
}

export default function ShareOutcome({ share, onList }) {
  const { t } = useTranslation('sharing');
  const { tw } = useLook();
  const counts = useShareCounts(share);
  return (
    <Rows style={tw`bg-page`}>
      {share && share !== 'none' && (
        <RecordRow
          icon={Eye}
          tone="info"
          title={t(countKey(share, counts.count), counts)}
          detail={t('choice.countDetail')}
          onPress={counts.seen > 0 ? onList : undefined}
        />
      )}
      <RecordRow
        icon={EyeOff}
        title={t('choice.never')}
        detail={t('choice.neverDetail')}
      />
    </Rows>
  );
}
