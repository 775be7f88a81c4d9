import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Chips from './Chips.jsx';
import FormField from './FormField.jsx';
import Text from './Text.jsx';

const OTHER = 'other';

// A FormField for a number, with a chip for each usual value in `options`. The chip `otherLabel` opens the field.
// While the form holds null, no chip is chosen.
export default function NumberChips({
  control,
  name,
  title,
  showsTitle = true,
  options,
  otherLabel,
  ...props
}) {
  const { tw } = useLook();
  const { field } = useController({ control, name });
  const text = field.value === null ? null : String(field.value ?? '');
  const [typing, setTyping] = useState(false);
  const isOther =
    typing || (text !== null && !options.some(({ value }) => value === text));

  function choose(value) {
    setTyping(value === OTHER);
    if (value !== OTHER) {
      field.onChange(value);
    }
  }

  return (
    <View style={tw`gap-2`}>
      {showsTitle && <Text weight="semibold">{title}</Text>}
      <Chips
        label={title}
        options={[...options, { value: OTHER, label: otherLabel }]}
        value={isOther ? OTHER : text}
        onChange={choose}
      />
      {isOther && (
        <FormField
          control={control}
          name={name}
          inputMode="numeric"
          autoFocus={typing}
          selectTextOnFocus
          // Keeps the box open when "300" passes through "30".
          onChange={() => setTyping(true)}
          {...props}
        />
      )}
    </View>
  );
}
