import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { batteryIdentity } from '../../../../rules/batteries/batteryIdentity.js';
import { dayOf } from '../../../../rules/support/dates.js';
import { TEST_FIELDS } from '../../../../rules/records/checks.js';

function valuesOf(life) {
  const { fittedTime, warrantyMonths, serial } = batteryIdentity(life);
  return {
    fittedOn: fittedTime && dayOf(new Date(fittedTime)),
    warrantyMonths: String(warrantyMonths ?? ''),
    batterySerial: serial ?? '',
  };
}

// `submit(save)` calls `save` with only the facts that were changed, so that a teammate's edit to another stays.
export function useBatteryForm({ life }) {
  const [defaultValues] = useState(() => valuesOf(life));
  const { control, handleSubmit, setValue, watch, formState } = useForm({
    defaultValues,
  });
  const values = watch();

  const changes = () =>
    Object.fromEntries(
      Object.keys(defaultValues)
        .filter(name => values[name] !== defaultValues[name])
        .map(name => [name, TEST_FIELDS[name](values[name]).value]),
    );
  const setter = name => value =>
    setValue(name, value, { shouldDirty: true, shouldValidate: true });

  return {
    control,
    isDirty: formState.isDirty,
    fittedOn: values.fittedOn,
    setFittedOn: setter('fittedOn'),
    setSerial: setter('batterySerial'),
    submit: save => handleSubmit(() => save(changes()))(),
  };
}
