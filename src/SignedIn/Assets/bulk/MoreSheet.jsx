import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import QrCode from 'lucide-react-native/icons/qr-code';
import Shapes from 'lucide-react-native/icons/shapes';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import PickerSheet from '../../../components/ui/PickerSheet.jsx';
import { selectAssetList } from '../../../Store/assets.js';

// `onPick` gets 'kind', 'labels', 'archive' or 'unarchive'.
export default function MoreSheet({ assets, ...props }) {
  const { t } = useTranslation('bulk');
  const archived = useSelector(state =>
    selectAssetList(state, { archived: true }),
  );
  const archivedIds = new Set(archived.map(({ id }) => id));
  const isArchived = ({ id }) => archivedIds.has(id);
  const option = (value, icon) => ({
    value,
    icon,
    title: t(`${value}.action`),
    subtitle: t(`${value}.hint`),
  });
  return (
    <PickerSheet
      visible
      title={t('assetList:count', { count: assets.length })}
      options={[
        option('kind', Shapes),
        option('labels', QrCode),
        !assets.every(isArchived) && option('archive', Archive),
        assets.some(isArchived) && option('unarchive', ArchiveRestore),
      ].filter(Boolean)}
      {...props}
    />
  );
}
