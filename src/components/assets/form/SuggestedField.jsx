import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { foldText } from '../../../../rules/search.js';
import FormField from '../../ui/FormField.jsx';
import IconButton from '../../ui/IconButton.jsx';
import PickerSheet from '../../ui/PickerSheet.jsx';
import { selectAssets } from '../../../Store/assets.js';
import { SUGGESTIONS } from './catalogue.js';

// The make, model or year: typed freely, or picked where there is something to suggest.
export default function SuggestedField({ form, name, ...props }) {
  const { t } = useTranslation('assetForm');
  const assets = useSelector(selectAssets);
  const [picking, setPicking] = useState(false);
  const { kind, make } = form.values;
  const suggestions = useMemo(
    () => [...new Set(SUGGESTIONS[name]({ kind, make }, assets))],
    [name, kind, make, assets],
  );

  function optionsFor(text) {
    const wanted = foldText(text);
    const options = suggestions
      .filter(value => foldText(value).includes(wanted))
      .map(value => ({ value, title: value }));
    const isListed = options.some(({ value }) => foldText(value) === wanted);
    return text && !isListed
      ? [...options, { value: text, title: t('useTyped', { text }) }]
      : options;
  }

  return (
    <>
      <FormField
        {...form.field(name)}
        label={t(name)}
        autoCorrect={false}
        trailing={
          suggestions.length > 0 && (
            <IconButton
              icon={ChevronDown}
              color="link"
              label={t(`choose.${name}`)}
              onPress={() => {
                Keyboard.dismiss();
                setPicking(true);
              }}
            />
          )
        }
        {...props}
      />
      <PickerSheet
        visible={picking}
        title={t(`choose.${name}`)}
        searchPlaceholder={t('searchOrType')}
        options={optionsFor}
        value={form.values[name]}
        onPick={value => form.choose(name, value)}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
