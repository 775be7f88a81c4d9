import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Link2 from 'lucide-react-native/icons/link-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { effectiveTime } from '../../../rules/history.js';
import { isSample } from '../../../rules/samples.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useSharerName } from '../connections/useSharerName.js';
import { VERDICT_TONES } from '../../look/tokens.js';
import { batteryKindText, batteryLabel } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import { kindIcon } from '../ui/icons.js';
import Pill from '../ui/Pill.jsx';
import RecordRow from '../ui/RecordRow.jsx';
import { syncBadge } from '../backup/syncBadge.js';
import VerdictPill from '../results/VerdictPill.jsx';

function badgesOf(t, test, sharerName) {
  return [
    syncBadge(t, test),
    isSample(test) && { label: t('battery:sample'), icon: FlaskConical },
    test.newBattery && { label: t('battery:newBattery'), icon: Sparkles },
    sharerName && { label: sharerName, icon: Link2, tone: 'info' },
  ].filter(Boolean);
}

// Opens the test. `title`, `detail` and `icon` replace the ones that name its asset.
function TestRow({ test, title, detail, icon, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const asset = useSelector(state => selectAssetById(state, test.assetId));
  const badges = badgesOf(t, test, useSharerName(test));
  return (
    <RecordRow
      icon={icon ?? kindIcon(asset?.kind)}
      tone={VERDICT_TONES[test.batteryVerdict]}
      title={title ?? batteryLabel(t, test, asset)}
      detail={
        detail ??
        `${batteryKindText(t, test)} · ${format.when(effectiveTime(test), now)}`
      }
      pill={<VerdictPill verdict={test.batteryVerdict} />}
      note={t('battery:healthFigure', { percent: format.percent(test.sohPct) })}
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
    >
      {badges.length > 0 &&
        badges.map((badge, index) => <Pill key={index} {...badge} />)}
    </RecordRow>
  );
}

export default memo(TestRow);
