import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceList from '../../components/ui/ChoiceList.jsx';
import Fold from '../../components/ui/Fold.jsx';
import Rows from '../../components/ui/Rows.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { effectiveTime } from '../../../rules/standing/history.js';
import { positionText } from '../../present/wording.js';
import QuestionCard from './QuestionCard.jsx';
import { earlierResultText } from './earlierResultText.js';

function DateChoices({ form }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { testedAt, createdAt } = form.test;
  const { rival, datedBy } = form.place;
  const option = (value, time, consequence) => ({
    value,
    title: format.dateAndTime(time),
    detail: [t(`date.${value}`), consequence].filter(Boolean).join('. '),
  });
  const isAhead = Date.parse(testedAt) > Date.parse(createdAt);
  return (
    <ChoiceList
      label={t('date.question')}
      options={[
        option('phone', createdAt, rival && t('date.becomesLatest')),
        option(
          'tester',
          testedAt,
          isAhead ? t('date.ahead') : rival && t('date.staysEarlier'),
        ),
      ]}
      value={datedBy}
      onChange={value => form.set('datedBy', value)}
    />
  );
}

// For a saved test whose two times raise no question.
export function DateFold({ form }) {
  const { t } = useTranslation('review');
  const { tw } = useLook();
  const format = useFormat();
  return (
    <Rows>
      <Fold
        icon={Clock}
        title={t('date.title')}
        subtitle={format.dateAndTime(effectiveTime(form.test))}
      >
        <View style={tw`-mx-4 -mb-4`}>
          <DateChoices form={form} />
        </View>
      </Fold>
    </Rows>
  );
}

export default function DateQuestion({ form }) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { rival, datedBy } = form.place;
  const name = rival && (positionText(t, rival, form.asset) ?? form.asset.name);
  return (
    <QuestionCard
      title={t('date.question')}
      detail={rival && earlierResultText(name, rival, { t, format })}
      waiting={!datedBy}
    >
      <DateChoices form={form} />
    </QuestionCard>
  );
}
