import { useTranslation } from 'react-i18next';
import { hasFailed } from '../../../rules/standing/findings.js';
import ChoiceList from '../../components/ui/ChoiceList.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { positionText } from '../../present/wording.js';
import { ANOTHER } from './placement.js';
import QuestionCard from './QuestionCard.jsx';
import { earlierResultText } from './earlierResultText.js';

// Asked when this visit already has a test of the same position.
export default function BatteryQuestion({ form }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { doubt, answer, mayAddBattery, results } = form.place;
  const { other, isEarlier } = doubt;
  const { asset } = form.attachment;
  const name = positionText(t, other, asset) ?? asset.name;
  const growth = t(hasFailed(other) ? 'which.addsBesideFailed' : 'which.adds', {
    name: asset.name,
    all: results.length + 1,
  });
  const options = [
    {
      value: ANOTHER,
      title: t('which.another'),
      detail: mayAddBattery ? growth : t('which.chooseAgain'),
    },
    isEarlier && {
      value: 'new',
      title: t('which.new'),
      detail: t('which.newDetail'),
    },
    {
      value: 'same',
      title: t(isEarlier ? 'which.same' : 'which.sameBefore'),
      detail: t(isEarlier ? 'which.sameDetail' : 'which.sameBeforeDetail'),
    },
  ].filter(Boolean);

  function choose(value) {
    if (value === ANOTHER && !mayAddBattery) {
      form.set('position', null);
    } else {
      form.set('answer', { about: other.id, value });
    }
  }

  return (
    <QuestionCard
      title={earlierResultText(name, other, { t, format })}
      detail={t('which.question')}
      waiting={!answer}
    >
      <ChoiceList
        label={t('which.question')}
        options={options}
        value={answer}
        onChange={choose}
      />
    </QuestionCard>
  );
}
