import { useTranslation } from 'react-i18next';
import { ASSET_KINDS } from '../../../rules/assetKinds.js';
import Chips from '../ui/Chips.jsx';
import { kindIcon } from '../ui/icons.js';

export default function KindChips(props) {
  const { t } = useTranslation('assetForm');
  const options = ASSET_KINDS.map(value => ({
    value,
    label: t(`battery:kinds.${value}`),
    icon: kindIcon(value),
  }));
  return <Chips label={t('kind')} options={options} {...props} />;
}
