import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { effectiveTime } from '../../../rules/standing/history.js';
import { dotted } from '../../../rules/words/dotted.js';
import { useAudience } from '../../components/connections/useAudience.js';
import Button from '../../components/ui/Button.jsx';
import { kindIcon } from '../../components/ui/icons.js';
import RecordRow from '../../components/ui/RecordRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { resultText } from '../../present/findings.js';
import { positionText, vehicleText } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import { selectGroupById } from '../../Store/groups.js';

// For each kind: the live record that its row mentions, and what the row shows.
const LOOKS = {
  groups: {
    selectRelated: (state, group) => selectGroupById(state, group.mergedInto),
    describe: group => ({ icon: Folder, title: group.name, facts: [] }),
  },
  assets: {
    selectRelated: (state, asset) => selectAssetById(state, asset.mergedInto),
    describe: asset => ({
      icon: kindIcon(asset.kind),
      title: asset.name,
      facts: [vehicleText(asset), asset.plate],
    }),
  },
  tests: {
    selectRelated: (state, test) => selectAssetById(state, test.assetId),
    describe: (test, asset, { t, format }) => ({
      icon: BatteryMedium,
      title: asset?.name ?? t('battery:noAsset'),
      facts: [
        positionText(t, test, asset),
        resultText(test, { t, format }),
        format.when(effectiveTime(test)),
      ],
    }),
  },
};

export default function DeletedRow({ kind, record, onRestore }) {
  const { t } = useTranslation('deleted');
  const format = useFormat();
  const { tw, cramped } = useLook();
  const { selectRelated, describe } = LOOKS[kind];
  const related = useSelector(state => selectRelated(state, record));
  const { icon, title, facts } = describe(record, related, { t, format });
  const what =
    record.mergedInto && related
      ? t('mergedInto', { name: related.name })
      : dotted(facts);
  const label = t(record.mergedInto ? 'undoMerge' : 'restore');
  const left = t('daysLeft', { count: record.daysLeft });
  const audience = useAudience();
  const needsAdmin =
    kind === 'groups'
      ? audience.isClosed(record.id)
      : Boolean(record.mergedInto && related) &&
        audience.keepsApart(record, related);
  const lines = [
    what,
    audience.text(kind === 'groups' ? record.id : record.groupId),
    needsAdmin && t('sharing:adminRestores'),
    left,
  ];
  return (
    <View style={!cramped && tw`flex-row items-center`}>
      <View style={!cramped && tw`flex-1`}>
        <RecordRow
          icon={icon}
          title={title}
          detail={lines.filter(Boolean).join('\n')}
        />
      </View>
      <Button
        variant="quiet"
        label={label}
        aria-label={`${label}: ${title}`}
        disabled={needsAdmin}
        onPress={onRestore}
        style={!cramped && tw`max-w-[42%]`}
      />
    </View>
  );
}
