import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { batteryIdentity } from '../../../../rules/batteryIdentity.js';
import { TEST_FIELDS } from '../../../../rules/records/checks.js';
import { useErrorText } from '../../../components/ui/useErrorText.js';
import { DATE_PARTS, datePartsOf, readFittingDate } from './fittingDate.js';

const TYPED_FACTS = ['warrantyMonths', 'batterySerial'];

function textsOf(life) {
  const { fittedTime, warrantyMonths, serial } = batteryIdentity(life);
  return {
    ...datePartsOf(fittedTime),
    warrantyMonths: String(warrantyMonths ?? ''),
    batterySerial: serial ?? '',
  };
}

// `submit(save)` calls `save` with only the facts that were changed, so that a teammate's edit to another stays.
export function useBatteryForm({ life, time }) {
  const errorText = useErrorText();
  const [defaultValues] = useState(() => textsOf(life));
  const { control, handleSubmit, setValue, watch, formState } = useForm({
    defaultValues,
  });
  const typed = watch();
  const isChanged = name => typed[name] !== defaultValues[name];
  const date = DATE_PARTS.some(isChanged) ? readFittingDate(typed, time) : null;
  const dateIsWrong = date?.ok === false;

  const changes = () => ({
    ...(date && { fittedOn: date.value }),
    ...Object.fromEntries(
      TYPED_FACTS.filter(isChanged).map(name => [
        name,
        TEST_FIELDS[name](typed[name]).value,
      ]),
    ),
  });

  return {
    control,
    isDirty: formState.isDirty,
    dateError:
      formState.isSubmitted && dateIsWrong
        ? errorText({ code: date.reason })
        : null,
    setSerial: text =>
      setValue('batterySerial', text, {
        shouldDirty: true,
        shouldValidate: true,
      }),
    submit: save => handleSubmit(() => dateIsWrong || save(changes()))(),
  };
}
