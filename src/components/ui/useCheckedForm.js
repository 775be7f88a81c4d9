import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useErrorText } from './useErrorText.js';

const isSame = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

// A form that holds its fields as typed, and checks them all, also those that are folded away.
// `checks` has a function for each field, from (value, values) to {ok, value} or {ok: false, reason}.
export function useCheckedForm(startValues, checks) {
  const errorText = useErrorText();
  const names = Object.keys(checks);
  const check = (name, values) => checks[name](values[name], values);

  function resolver(values) {
    const errors = names.flatMap(name => {
      const { ok, reason: code, details } = check(name, values);
      return ok ? [] : [[name, { message: errorText({ code, details }) }]];
    });
    return { values, errors: Object.fromEntries(errors) };
  }

  const form = useForm({ defaultValues: startValues, resolver });
  const { control, getValues, getFieldState, setValue, reset } = form;
  const values = useWatch({ control });
  const { errors, defaultValues } = form.formState;
  // An error goes as soon as it is put right, but appears only on saving.
  const set = useCallback(
    (name, value) =>
      setValue(name, value, { shouldValidate: getFieldState(name).invalid }),
    [setValue, getFieldState],
  );
  const changed = names.filter(
    name => !isSame(check(name, values), check(name, defaultValues)),
  );

  return {
    control,
    values,
    startValues: defaultValues,
    changed,
    getValues,
    reset,
    field: name => ({ control, name }),
    set,
    hasError: (some = names) => some.some(name => errors[name]),
    // Those fields as they are stored.
    cleaned: (some = names) =>
      Object.fromEntries(
        some.map(name => [name, check(name, getValues()).value]),
      ),
    // Shows each error beside its field, and tells whether there were none.
    async validate() {
      let isValid = false;
      await form.handleSubmit(() => (isValid = true))();
      return isValid;
    },
  };
}
