import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../../Store/account/session.js';
import { selectSyncStatus } from '../../Store/syncStatus.js';
import Dialog from '../ui/Dialog.jsx';
import Notice from '../ui/Notice.jsx';

export default function SignOutDialog({ visible, onClose }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const count = useSelector(state => selectSyncStatus(state).waitingCount);
  return (
    <Dialog
      visible={visible}
      tone="bad"
      icon={LogOut}
      title={t('signOut.title')}
      body={t('signOut.body')}
      confirmLabel={t('signOut.action')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {count > 0 && (
        <Notice
          icon={CloudUpload}
          title={t('backup.waiting', { count })}
          body={t('signOut.waitingStays', { count })}
        />
      )}
    </Dialog>
  );
}
