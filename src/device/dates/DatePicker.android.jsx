import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// The system's dialog, open while this is mounted. The library's own component would reset it at every render.
export default function DatePicker({ date, latest, onChange, onClose }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      maximumDate: latest,
      onValueChange(event, picked) {
        onChange(picked);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}
