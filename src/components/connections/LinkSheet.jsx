import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { foldText } from '../../../rules/search.js';
import { dotted } from '../../../rules/words/dotted.js';
import { useToast } from '../../context/ToastContext.jsx';
import { vehicleText } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import { linkAsset } from '../../Store/connections/connectionEdits.js';
import { selectAssetsInShare } from '../../Store/connections/sharing.js';
import { kindIcon } from '../ui/icons.js';
import PickerSheet from '../ui/PickerSheet.jsx';
import { useErrorToast } from '../ui/useErrorToast.js';

// Namesakes first, then the same kind. Two different VINs are two vehicles.
function likeliestFirst(assets, theirs) {
  const name = foldText(theirs.name);
  const ranks = [[], [], []];
  for (const asset of assets.filter(({ vin }) => !(vin && theirs.vin))) {
    const kindRank = asset.kind === theirs.kind ? 1 : 2;
    ranks[foldText(asset.name) === name ? 0 : kindRank].push(asset);
  }
  return ranks.flat();
}

// Asks which of our assets a connection's is. `ours` is the one that it is linked to. Mount it only while it is open.
export default function LinkSheet({ theirs, ours, onClose }) {
  const { t } = useTranslation('sharing');
  const { dispatch, getState } = useStore();
  const toast = useToast();
  const showError = useErrorToast();

  const optionFor = asset => ({
    value: asset.id,
    icon: kindIcon(asset.kind),
    tone: 'neutral',
    title: asset.name,
    subtitle: dotted([
      vehicleText(asset),
      t('battery:count', { count: asset.batteryCount }),
      asset.serial,
    ]),
  });
  const unlink = ours && {
    value: null,
    icon: Unlink,
    tone: 'neutral',
    title: t('link.none'),
    subtitle: t('link.noneHint', { name: ours.name }),
  };
  const optionsFor = query => [
    ...(unlink && !query ? [unlink] : []),
    ...likeliestFirst(
      selectAssetsInShare(getState(), 'all', query),
      theirs,
    ).map(optionFor),
  ];

  async function link(id) {
    try {
      await dispatch(linkAsset(theirs.id, id));
      const name = selectAssetById(getState(), id)?.name;
      toast({ message: t(id ? 'link.done' : 'link.undone', { name }) });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <PickerSheet
      visible
      title={t('link.pick', { name: theirs.name })}
      value={ours?.id}
      options={optionsFor}
      onPick={link}
      onClose={onClose}
    />
  );
}
