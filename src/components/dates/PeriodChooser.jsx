import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSamePeriod, periodAround } from '../../../rules/overview/periods.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useNow } from '../../hooks/useNow.js';
import { periodText } from '../../present/periodText.js';
import Card from '../ui/Card.jsx';
import Chips from '../ui/Chips.jsx';
import IconButton from '../ui/IconButton.jsx';
import AnyDates from './AnyDates.jsx';
import YearGrid from './YearGrid.jsx';

// Chooses a period of rules/overview/periods.js, or null where it `offersAllTime`.
// The rarer choices unfold in place, so that it can stand in a sheet.
export default function PeriodChooser({ value, onChange, offersAllTime }) {
  const { t } = useTranslation('dates');
  const { tw } = useLook();
  const format = useFormat();
  const now = useNow();
  const [open, setOpen] = useState(false);

  const usual = [
    offersAllTime && { value: null, label: t('allTime') },
    { value: periodAround(now, 'month'), label: t('thisMonth') },
    { value: periodAround(now, 'month', -1), label: t('lastMonth') },
    { value: periodAround(now, 'quarter'), label: t('thisQuarter') },
  ].filter(Boolean);
  const chosen = usual.find(option => isSamePeriod(option.value, value)) ?? {
    value,
    label: periodText(value, { t, format }),
  };

  function choose(period) {
    setOpen(false);
    onChange(period);
  }

  return (
    <View style={tw`gap-3`}>
      <View style={tw`flex-row gap-1`}>
        <View style={tw`flex-1`}>
          <Chips
            label={t('period')}
            options={[...new Set([...usual, chosen])].map(({ label }) => ({
              value: label,
              label,
            }))}
            value={chosen.label}
            onChange={label =>
              choose((usual.find(each => each.label === label) ?? chosen).value)
            }
          />
        </View>
        <IconButton
          icon={Calendar}
          label={t('other')}
          aria-expanded={open}
          color={open ? 'link' : 'ink'}
          onPress={() => setOpen(!open)}
          style={tw`border ${open ? 'border-link bg-wash' : 'border-edge bg-card'}`}
        />
      </View>
      {open && (
        <Card style={tw`p-3`}>
          <YearGrid value={value} now={now} onChange={choose} />
          <AnyDates value={value} now={now} onChange={choose} />
        </Card>
      )}
    </View>
  );
}
