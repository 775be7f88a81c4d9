import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { isStandby } from '../../../../rules/assetKinds.js';
import { dotted } from '../../../../rules/words/dotted.js';
import Fold from '../../ui/Fold.jsx';
import FormField from '../../ui/FormField.jsx';
import { CUSTOMER_FIELDS } from './assetValues.js';

// An asset's plate, serial and customer. Children are more fields, and `more` is what they hold.
export default function CustomerFold({
  form,
  title,
  hint,
  more,
  underPlate,
  mustOpen = false,
  children,
}) {
  const { t } = useTranslation('assetForm');
  const { values, startValues } = form;
  const hasPlate = !isStandby(values.kind) || values.plate || startValues.plate;
  const entered = [...CUSTOMER_FIELDS.map(name => values[name]), more];
  const field = name => ({
    ...form.field(name),
    label: t(name),
    autoCorrect: false,
    // The phone would offer its owner's details.
    autoComplete: 'off',
  });
  return (
    <Fold
      icon={User}
      title={title}
      subtitle={hint}
      summary={dotted(entered)}
      mustOpen={mustOpen || form.hasError(CUSTOMER_FIELDS)}
    >
      {hasPlate ? (
        <FormField {...field('plate')} autoCapitalize="characters" />
      ) : null}
      {underPlate}
      <FormField {...field('serial')} autoCapitalize="characters" />
      <FormField {...field('customerName')} autoCapitalize="words" />
      <FormField {...field('customerPhone')} inputMode="tel" />
      <FormField
        {...field('customerEmail')}
        hint={t('customerEmailHint')}
        inputMode="email"
        autoCapitalize="none"
      />
      {children}
    </Fold>
  );
}
