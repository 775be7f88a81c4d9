import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ASSET_FIELDS } from '../../../../rules/records/checks.js';
import Button from '../../ui/Button.jsx';
import Field from '../../ui/Field.jsx';
import { useErrorText } from '../../ui/useErrorText.js';

// A string has up to 240 batteries, and every key press draws each field again.
const AT_A_TIME = 12;

export default function BatteryLabelFields({ form, batteryCount }) {
  const { t } = useTranslation('assetForm');
  const errorText = useErrorText();
  const [shown, setShown] = useState(AT_A_TIME);
  const saved = form.values.batteryLabels;
  const labels = Array.from(
    { length: batteryCount },
    (_, index) => saved[index] ?? '',
  );

  function errorIn(label) {
    const { ok, reason: code, details } = ASSET_FIELDS.batteryLabels([label]);
    return ok ? undefined : errorText({ code, details });
  }

  const change = (place, text) =>
    form.choose(
      'batteryLabels',
      labels.map((label, index) => (index === place ? text : label)),
    );

  return (
    <>
      {labels.slice(0, shown).map((label, index) => (
        <Field
          key={index}
          label={t('battery:position', { position: index + 1 })}
          value={label}
          error={errorIn(label)}
          onChangeText={text => change(index, text)}
        />
      ))}
      {batteryCount > shown && (
        <Button
          variant="quiet"
          label={t('moreLabels')}
          onPress={() => setShown(2 * shown)}
        />
      )}
    </>
  );
}
