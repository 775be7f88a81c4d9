import { useTranslation } from 'react-i18next';
import { useSharingFacts } from '../../../components/connections/useSharingFacts.js';
import Facts from '../../../components/ui/Facts.jsx';

export default function AssetDetails({ asset, group }) {
  const { t } = useTranslation('history');
  const sharingFacts = useSharingFacts(asset);
  const fact = (field, copy) => ({
    label: t(`details.${field}`),
    value: asset[field],
    copy,
  });
  return (
    <Facts
      facts={[
        { label: t('battery:vin'), value: asset.vin, copy: true },
        fact('plate'),
        fact('serial'),
        { label: t('battery:batteryCode'), value: asset.batteryCode },
        { label: t('details.group'), value: group?.name },
        ...sharingFacts,
        fact('customerName'),
        fact('customerPhone', true),
        fact('customerEmail'),
        fact('notes'),
      ]}
    />
  );
}
