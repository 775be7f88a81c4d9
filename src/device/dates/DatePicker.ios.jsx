import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// The system's calendar, in place. It stays open after a change, because turning to another year is one too.
export default function DatePicker({ date, latest, dark, onChange }) {
  // It opens with `date` selected, and a tap on the selected day says nothing.
  const takeSelected = useEffectEvent(() => onChange(date));
  useEffect(() => {
    takeSelected();
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={date}
      maximumDate={latest}
      themeVariant={dark ? 'dark' : 'light'}
      onValueChange={(event, picked) => onChange(picked)}
    />
  );
}
