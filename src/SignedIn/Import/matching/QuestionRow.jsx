import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chips from '../../../components/ui/Chips.jsx';
import PickerSheet from '../../../components/ui/PickerSheet.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import PickRow from './PickRow.jsx';
import { questionWords } from './questionWords.js';

const OTHER = 'other';

export default function QuestionRow({ question, onAnswer }) {
  const { t } = useTranslation('importing');
  const { tw } = useLook();
  const [picking, setPicking] = useState(false);
  const { title, detail, values, labelOf, iconOf, quick } = questionWords(
    question,
    t,
  );
  const { answer } = question;
  const showsChips = answer === null && Boolean(quick);

  function chipsOf() {
    const chips = quick.map(value => ({ value, label: labelOf(value) }));
    return values.length > quick.length
      ? [...chips, { value: OTHER, label: t('questions.other') }]
      : chips;
  }

  return (
    <>
      <PickRow
        icon={CircleQuestionMark}
        tone={answer === null ? 'warn' : 'neutral'}
        title={title}
        detail={detail}
        choice={answer === null ? t('questions.choose') : labelOf(answer)}
        onPress={showsChips ? null : () => setPicking(true)}
      />
      {showsChips && (
        <View style={tw`px-3.5 pb-3`}>
          <Chips
            label={title}
            options={chipsOf()}
            value={null}
            onChange={value =>
              value === OTHER ? setPicking(true) : onAnswer(value)
            }
          />
        </View>
      )}
      {picking && (
        <PickerSheet
          visible
          title={title}
          options={values.map(value => ({
            value,
            title: labelOf(value),
            icon: iconOf?.(value),
          }))}
          value={answer}
          onPick={value => onAnswer(value)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
