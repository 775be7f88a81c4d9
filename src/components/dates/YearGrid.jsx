import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { noonOn } from '../../../rules/support/dates.js';
import {
  isSamePeriod,
  periodAround,
  timesOf,
} from '../../../rules/overview/periods.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { periodText, quarterText } from '../../present/periodText.js';
import Columns from '../ui/Columns.jsx';
import IconButton from '../ui/IconButton.jsx';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';

const FIRST_MONTHS = [0, 3, 6, 9];
// A quarter and its three months must share a line.
const CELL_GROWTH = 1.4;

function Cell({ date, unit, label, value, now, onChange }) {
  const { t } = useTranslation();
  const { tw } = useLook();
  const format = useFormat();
  const period = periodAround(date, unit);
  const chosen = isSamePeriod(period, value);
  const isAhead = timesOf(period).from > now;
  const resting = unit === 'month' ? 'border border-line' : 'bg-well';
  return (
    <Touchable
      role="radio"
      aria-label={periodText(period, { t, format })}
      aria-checked={chosen}
      disabled={isAhead}
      onPress={() => onChange(period)}
      style={[
        tw`min-h-12 grow items-center justify-center rounded-xl ${chosen ? 'bg-accent' : resting}`,
        isAhead && tw`opacity-40`,
      ]}
    >
      <Text
        weight={unit === 'month' ? 'medium' : 'bold'}
        color={chosen ? 'white' : 'ink'}
        maxFontSizeMultiplier={CELL_GROWTH}
      >
        {label}
      </Text>
    </Touchable>
  );
}

// A year, its quarters and its months. Each is one tap.
export default function YearGrid(choice) {
  const { value, now } = choice;
  const { t } = useTranslation('dates');
  const { tw } = useLook();
  const format = useFormat();
  // Until April, the quarter that people come for is in the year before.
  const [year, setYear] = useState(() =>
    Math.min(
      ...[periodAround(now, 'quarter', -1), value]
        .filter(Boolean)
        .map(({ first }) => noonOn(first).getFullYear()),
    ),
  );
  const isThisYear = year === new Date(now).getFullYear();

  function cell(unit, month, labelOf) {
    const date = new Date(year, month, 15);
    const props = { ...choice, date, unit, label: labelOf(date) };
    return <Cell key={unit + month} {...props} />;
  }

  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row gap-1.5`}>
        <IconButton
          icon={ChevronLeft}
          label={t('yearBefore')}
          onPress={() => setYear(year - 1)}
        />
        {cell('year', 0, format.year)}
        <IconButton
          icon={ChevronRight}
          label={t('yearAfter')}
          disabled={isThisYear}
          style={isThisYear && tw`opacity-40`}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <Columns count={4} gap={6}>
        {FIRST_MONTHS.flatMap(first => [
          cell('quarter', first, date => quarterText(t, date)),
          ...[0, 1, 2].map(later => cell('month', first + later, format.month)),
        ])}
      </Columns>
    </View>
  );
}
