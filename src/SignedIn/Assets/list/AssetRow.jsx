import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { kindIcon } from '../../../components/ui/icons.js';
import Pill from '../../../components/ui/Pill.jsx';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import { syncBadge } from '../../../components/backup/syncBadge.js';
import VerdictPill from '../../../components/results/VerdictPill.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { VERDICT_TONES } from '../../../look/tokens.js';
import { assetFacts } from '../assetFacts.js';

// An asset with its worst current verdict. It opens the asset's history.
function AssetRow({ asset, standing, detail, sharesVin }) {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const navigation = useNavigation();
  const verdict = standing.verdict ?? 'not_tested';
  const badges = [
    sharesVin && { label: t('list.sameVin'), icon: Copy, tone: 'warn' },
    syncBadge(t, asset),
  ].filter(Boolean);
  return (
    <RecordRow
      icon={kindIcon(asset.kind)}
      tone={VERDICT_TONES[verdict]}
      title={asset.name}
      detail={detail ?? assetFacts(t, asset, standing).join(' · ')}
      pill={<VerdictPill verdict={verdict} />}
      note={
        standing.weakest &&
        t('battery:healthFigure', {
          percent: format.percent(standing.weakest.sohPct),
        })
      }
      onPress={() => navigation.navigate('AssetHistory', { assetId: asset.id })}
    >
      {badges.length > 0 &&
        badges.map(badge => <Pill key={badge.label} {...badge} />)}
    </RecordRow>
  );
}

export default memo(AssetRow);
