import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOrganization } from '../../Store/account/session.js';
import Dialog from '../ui/Dialog.jsx';

// For an admin who has to hand the role over before they go.
export default function LastAdminDialog({ onOpenTeam, onClose }) {
  const { t } = useTranslation('membership');
  const name = useSelector(selectOrganization)?.name;
  return (
    <Dialog
      visible
      tone="warn"
      icon={ShieldCheck}
      title={t('lastAdmin.title')}
      body={t('lastAdmin.body', { name })}
      confirmLabel={t('lastAdmin.action')}
      onConfirm={onOpenTeam}
      onClose={onClose}
    />
  );
}
