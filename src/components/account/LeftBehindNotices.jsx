import Archive from 'lucide-react-native/icons/archive';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice.jsx';
import UnsentTestsSheet from './UnsentTestsSheet.jsx';
import { useLeftBehind } from './useLeftBehind.js';

// Tells of what this phone still holds from an organization that its user is out of.
export default function LeftBehindNotices() {
  const { t } = useTranslation('membership');
  const { leftBehind, reload } = useLeftBehind();
  const [open, setOpen] = useState(null);
  return (
    <>
      {leftBehind.map(left => (
        <Fragment key={left.prefix}>
          {left.holdsRecords && (
            <Notice
              tone="info"
              icon={Archive}
              title={t('kept.title', { name: left.organizationName })}
              body={t('kept.body')}
            />
          )}
          {left.tests.length > 0 && (
            <Notice
              icon={CloudAlert}
              title={t('unsent.title', { count: left.tests.length })}
              body={left.organizationName}
              action={{
                label: t('unsent.export'),
                onPress: () => setOpen(left),
              }}
            />
          )}
        </Fragment>
      ))}
      {open && (
        <UnsentTestsSheet
          left={open}
          onChanged={reload}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
