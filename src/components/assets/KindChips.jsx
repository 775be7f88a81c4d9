import { useTranslation } from 'react-i18next';
import { ASSET_KINDS } from '../../../rules/assetKinds.js';
import Chips from '../ui/Chips.jsx';
import { kindIcon } from '../ui/icons.js';

// Chips for the kinds of asset, after any `leading` options.
export default function KindChips({
  kinds = ASSET_KINDS,
  leading = [],
  ...props
}) {
  const { t } = useTranslation('assetForm');
  const options = kinds.map(value => ({
    value,
    label: t(`battery:kinds.${value}`),
    icon: kindIcon(value),
  }));
  return (
    <Chips label={t('kind')} options={[...leading, ...options]} {...props} />
  );
}
