import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import MenuRow from '../../../components/ui/MenuRow.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import { selectAssetCount } from '../../../Store/fleet.js';
import { useAssetChange } from './useAssetChange.js';

// `closeThen(next)` closes the sheet before something else opens.
export default function AssetMenu({
  asset,
  archived,
  onFitNew,
  onMerge,
  closeThen,
}) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const change = useAssetChange(asset);
  const hasOthers = useSelector(selectAssetCount) > 1;
  const choices = [
    [
      'edit',
      Pencil,
      () => navigation.navigate('EditAsset', { assetId: asset.id }),
    ],
    ['fitNew', Replace, onFitNew],
    (hasOthers || !asset.vin) && [
      'label',
      QrCode,
      () => navigation.navigate('ReportPreview', { labelsOf: [asset.id] }),
    ],
    hasOthers && ['merge', Merge, onMerge],
    archived
      ? ['bringBack', ArchiveRestore, () => change({ archivedAt: null })]
      : ['archive', Archive, () => change({ archivedAt: true })],
  ].filter(Boolean);
  return (
    <Sheet visible title={asset.name} onClose={() => closeThen()}>
      <Rows>
        {choices.map(([name, icon, act]) => (
          <MenuRow
            key={name}
            icon={icon}
            title={t(`menu.${name}.title`)}
            subtitle={t(`menu.${name}.hint`)}
            onPress={() => closeThen(act)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
