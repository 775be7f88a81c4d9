import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { readTesterCode } from '../../../rules/testerCode.js';
import { judge } from '../../../rules/verdicts.js';
import FailedBackupNotice from '../../components/backup/FailedBackupNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useSharerName } from '../../components/connections/useSharerName.js';
import { verdictWord } from '../../present/wording.js';

function DifferingScan({ scan }) {
  const { t } = useTranslation('capture');
  const format = useFormat();
  const navigation = useNavigation();
  const { batteryVerdict, sohPct } = judge(
    readTesterCode(scan.rawCode).reading,
  );
  return (
    <Notice
      role="alert"
      title={t('duplicate.differsTitle')}
      body={t('duplicate.differsBody', {
        verdict: verdictWord(t, batteryVerdict),
        percent: format.percent(sohPct),
      })}
      action={{
        label: t('duplicate.saveSeparately'),
        onPress: () => navigation.replace('Review', scan),
      }}
    />
  );
}

export default function TestNotices({ test, rescanned, differingScan }) {
  const { t } = useTranslation('capture');
  const sharerName = useSharerName(test);
  return (
    <>
      {differingScan && <DifferingScan scan={differingScan} />}
      {rescanned && (
        <Notice
          role="status"
          tone="info"
          title={t('duplicate.title')}
          body={t('duplicate.body')}
        />
      )}
      {sharerName ? (
        <Notice
          tone="info"
          icon={Link2}
          title={t('detail.sharedBy', { name: sharerName })}
          body={t('detail.readOnly')}
        />
      ) : null}
      {test.syncState === 'failed' && (
        <FailedBackupNotice
          title={t('detail.notBackedUp')}
          failure={test.failure}
        />
      )}
    </>
  );
}
