import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { dayOf, noonOn } from '../../../rules/support/dates.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import IconButton from '../ui/IconButton.jsx';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';

// A day up to `latest`, from the system's picker. Days are YYYY-MM-DD, and an `optional` one can be cleared to null.
export default function DateField({
  label,
  hint,
  value,
  latest,
  optional = false,
  onChange,
}) {
  const { t } = useTranslation('dates');
  const { tw, colors, dark } = useLook();
  const format = useFormat();
  const { DatePicker } = useDevice().dates;
  const [open, setOpen] = useState(false);
  const shown = value ? format.longDate(noonOn(value)) : t('choose');

  return (
    <View style={tw`gap-1.5`}>
      <Text weight="semibold">{label}</Text>
      <View
        style={tw`flex-row items-center rounded-xl border bg-card ${open ? 'border-link' : 'border-edge'}`}
      >
        <Touchable
          aria-label={`${label}: ${shown}`}
          aria-expanded={open}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(!open);
          }}
          style={tw`min-h-12 flex-1 flex-row items-center gap-2 px-3`}
        >
          <Calendar size={20} color={colors.muted} />
          <Text size="md" color={value ? 'ink' : 'muted'} style={tw`shrink`}>
            {shown}
          </Text>
        </Touchable>
        {optional && value ? (
          <IconButton
            icon={X}
            color="muted"
            label={t('clear')}
            onPress={() => {
              setOpen(false);
              onChange(null);
            }}
          />
        ) : null}
      </View>
      {open && (
        <View style={tw`items-center`}>
          <DatePicker
            label={label}
            date={noonOn(value ?? latest)}
            latest={noonOn(value > latest ? value : latest)}
            dark={dark}
            onChange={date => onChange(dayOf(date))}
            onClose={() => setOpen(false)}
          />
        </View>
      )}
      {hint ? (
        <Text size="xs" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
