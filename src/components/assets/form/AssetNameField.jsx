import { useTranslation } from 'react-i18next';
import FormField from '../../ui/FormField.jsx';

// Left empty, it shows the name that the asset will get.
export default function AssetNameField({ form, ...props }) {
  const { t } = useTranslation('assetForm');
  return (
    <FormField
      {...form.field('name')}
      label={t('name')}
      placeholder={form.standInName || t('namePlaceholder')}
      autoCorrect={false}
      {...props}
    />
  );
}
