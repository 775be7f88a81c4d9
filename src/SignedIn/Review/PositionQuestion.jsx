import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { faultsOf } from '../../../rules/standing/findings.js';
import Chips from '../../components/ui/Chips.jsx';
import { STATUS_ICONS } from '../../components/ui/icons.js';
import PickerSheet from '../../components/ui/PickerSheet.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { resultText } from '../../present/findings.js';
import { positionText } from '../../present/wording.js';
import { ANOTHER } from './placement.js';
import QuestionCard from './QuestionCard.jsx';

const MOST_CHIPS = 8;

function PositionChips({ asset, place, ...props }) {
  const { t } = useTranslation('review');
  const { tw } = useLook();
  const options = place.results.map((result, index) => ({
    value: index + 1,
    label: `${index + 1} ${asset.batteryLabels?.[index] ?? ''}`.trim(),
    icon: result && STATUS_ICONS[faultsOf(result)[0] ?? 'good'],
  }));
  const another = { value: ANOTHER, label: t('which.another'), icon: Plus };
  return (
    <View style={tw`p-3.5 pt-2.5`}>
      <Chips
        label={t('position.question')}
        options={place.mayAddBattery ? [...options, another] : options}
        {...props}
      />
    </View>
  );
}

function PositionPicker({ asset, place, value, onChange }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const titleOf = position =>
    position === ANOTHER
      ? t('which.another')
      : positionText(t, { position }, asset);
  const positions = place.results.map((_, index) => index + 1);
  const optionOf = position => {
    const result = place.results[position - 1];
    return {
      value: position,
      title: titleOf(position),
      subtitle: result && resultText(result, { t, format }),
    };
  };
  return (
    <>
      <RecordRow
        title={place.position ? titleOf(value) : t('position.choose')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          visible
          title={t('position.question')}
          options={positions
            .concat(place.mayAddBattery ? ANOTHER : [])
            .map(optionOf)}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

// There is no default, because a guess would put the test in another battery's history.
export default function PositionQuestion({ form }) {
  const { t } = useTranslation('review');
  const { asset, place } = form;
  const all = place.results.length;
  const tested = place.results.flatMap((test, index) =>
    test ? index + 1 : [],
  );
  const isFew = all <= MOST_CHIPS;
  const Choice = isFew ? PositionChips : PositionPicker;
  const progress = isFew
    ? t('position.tested', { positions: tested.join(', ') })
    : t('position.testedCount', { tested: tested.length, all });
  return (
    <QuestionCard
      title={t('position.question')}
      detail={tested.length > 0 && progress}
      waiting={place.position === null}
    >
      <Choice
        asset={asset}
        place={place}
        value={form.values.position}
        onChange={position => form.set('position', position)}
      />
    </QuestionCard>
  );
}
