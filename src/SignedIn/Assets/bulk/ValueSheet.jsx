import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ASSET_FIELDS } from '../../../../rules/records/checks.js';
import Button from '../../../components/ui/Button.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import { VALUE_INPUTS } from './valueInputs.jsx';

// What every one of the assets has, as a form's text, or null if they differ.
function sharedText(assets, name) {
  const texts = new Set(assets.map(asset => String(asset[name] ?? '')));
  return texts.size === 1 ? [...texts][0] : null;
}

// Asks for the value of the field `name` that all the assets are to have.
export default function ValueSheet({ assets, name, onApply, onClose }) {
  const { t } = useTranslation('bulk');
  const [rule, Input] = [ASSET_FIELDS[name], VALUE_INPUTS[name]];
  const [start] = useState(() => sharedText(assets, name));
  const { control, handleSubmit } = useForm({
    defaultValues: { [name]: start },
  });
  const text = useWatch({ control, name });
  // An empty number of batteries would be read as one.
  const isBlank = name === 'batteryCount' ? !text?.trim() : text === null;
  return (
    <Sheet
      visible
      title={t(`${name}.title`)}
      onClose={onClose}
      footer={
        <Button
          label={t('apply', { count: assets.length })}
          disabled={isBlank}
          onPress={handleSubmit(() => onApply(rule(text).value))}
        />
      }
    >
      <Input control={control} name={name} rule={rule} />
    </Sheet>
  );
}
