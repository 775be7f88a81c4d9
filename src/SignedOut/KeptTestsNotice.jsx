import { useTranslation } from 'react-i18next';
import { useDiscardKept } from '../components/tests/useDiscardKept.js';
import ErrorNotice from '../components/ui/ErrorNotice.jsx';
import Notice from '../components/ui/Notice.jsx';

export default function KeptTestsNotice({ tests }) {
  const { t } = useTranslation('firstSteps');
  const discard = useDiscardKept();
  return (
    <>
      <Notice
        role="status"
        tone="info"
        title={t('kept.waiting', { count: tests.length })}
        action={{ label: t('kept.discard'), onPress: () => discard.run(tests) }}
      />
      <ErrorNotice error={discard.error} />
    </>
  );
}
