import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { readTesterCode } from '../../../rules/testerCode.js';
import { judge } from '../../../rules/verdicts.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { resultText } from '../../present/findings.js';
import DiscardDialog from '../ui/DiscardDialog.jsx';
import Notice from '../ui/Notice.jsx';
import { useLeaveGuard } from '../ui/useLeaveGuard.js';

// A scan with a saved test's tester and time, and other readings. It is unsaved, so leaving asks first.
export default function DifferingScanNotice({ scan }) {
  const { t } = useTranslation('capture');
  const format = useFormat();
  const navigation = useNavigation();
  const guard = useLeaveGuard(true);
  const { reading } = readTesterCode(scan.rawCode);

  function review() {
    guard.release();
    navigation.replace('Review', scan);
  }

  return (
    <>
      <Notice
        role="alert"
        title={t('duplicate.differsTitle')}
        body={t('duplicate.differsBody', {
          result: resultText({ ...reading, ...judge(reading) }, { t, format }),
        })}
        action={{ label: t('duplicate.saveSeparately'), onPress: review }}
      />
      <DiscardDialog
        guard={guard}
        title={t('duplicate.discardTitle')}
        body={t('review.discardBody')}
      />
    </>
  );
}
