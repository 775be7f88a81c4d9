import { useNavigation } from '@react-navigation/native';
import BatteryPlus from 'lucide-react-native/icons/battery-plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { replacementsOf } from '../../../../rules/batteries/replacements.js';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import SectionTitle from '../../../components/ui/SectionTitle.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { warrantyText } from '../../../present/batteryFacts.js';
import { healthText } from '../../../present/findings.js';
import { batteryName } from '../../../present/wording.js';

// `rows` is [{test, detail}]. Each opens its test.
function Section({ title, icon, asset, rows }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    rows.length > 0 && (
      <>
        <SectionTitle spaced>{title}</SectionTitle>
        <Rows>
          {rows.map(({ test, detail }) => (
            <RecordRow
              key={test.id}
              icon={icon}
              title={batteryName(t, test, asset)}
              detail={detail}
              onPress={() =>
                navigation.navigate('TestDetail', { testId: test.id })
              }
            />
          ))}
        </Rows>
      </>
    )
  );
}

// The batteries that a visit fitted, and its notes.
export default function VisitRecord({ asset, standing, now }) {
  const { t } = useTranslation('rounds');
  const words = { t, format: useFormat() };
  const fitted = replacementsOf(standing).map(
    ({ position, before, after }) => ({
      test: after,
      detail: [
        before
          ? t('summary.replaced', {
              after: healthText(after, words),
              before: healthText(before, words),
            })
          : healthText(after, words),
        warrantyText(standing.batteries[position - 1].life, now, words),
      ]
        .filter(Boolean)
        .join('\n'),
    }),
  );
  const notes = standing.visit.tests
    .filter(test => test.notes)
    .map(test => ({ test, detail: test.notes }));
  return (
    <>
      <Section
        title={t('summary.fitted')}
        icon={BatteryPlus}
        asset={asset}
        rows={fitted}
      />
      <Section
        title={t('summary.notes')}
        icon={StickyNote}
        asset={asset}
        rows={notes}
      />
    </>
  );
}
