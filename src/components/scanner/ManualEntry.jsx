import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext.jsx';
import { GUTTER } from '../../look/tokens.js';
import Button from '../ui/Button.jsx';
import FormField from '../ui/FormField.jsx';
import { BARCODE_READERS } from './barcodeReaders.js';

const KEYPADS = {
  vin: { autoCapitalize: 'characters' },
  battery: { inputMode: 'numeric' },
};

export default function ManualEntry({ kind, onValue }) {
  const { t } = useTranslation('capture');
  const { tw } = useLook();
  const paddingBottom = Math.max(GUTTER, useSafeAreaInsets().bottom);
  const { control, handleSubmit } = useForm({ defaultValues: { typed: '' } });
  const read = BARCODE_READERS[kind];
  const submit = handleSubmit(({ typed }) => onValue(read(typed).value));
  return (
    <View
      style={[tw`gap-3 rounded-t-3xl bg-card px-4 pt-4`, { paddingBottom }]}
    >
      <FormField
        control={control}
        name="typed"
        rule={read}
        label={t(`barcode.${kind}.typeIt`)}
        placeholder={t(`barcode.${kind}.placeholder`)}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...KEYPADS[kind]}
      />
      <Button label={t(`barcode.${kind}.use`)} onPress={submit} />
    </View>
  );
}
