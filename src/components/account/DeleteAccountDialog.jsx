import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../context/ToastContext.jsx';
import {
  deleteAccount,
  selectLeavingOutcome,
} from '../../Store/account/membership.js';
import { selectOrganization } from '../../Store/account/session.js';
import { selectSyncStatus, syncNow } from '../../Store/syncStatus.js';
import Consequences from '../ui/Consequences.jsx';
import Dialog from '../ui/Dialog.jsx';
import LastAdminDialog from './LastAdminDialog.jsx';
import { useLeftBehind } from './useLeftBehind.js';
import { useTotals } from './useTotals.js';

function WhatGoes({ outcome, name }) {
  const { t } = useTranslation('account');
  const records = useTotals().text;
  const waitingCount = useLeftBehind().leftBehind.reduce(
    (sum, { tests }) => sum + tests.length,
    useSelector(selectSyncStatus).waitingCount,
  );
  return (
    <Consequences
      items={[
        {
          icon: UserX,
          tone: 'bad',
          title: t('deletion.account.title'),
          body: t('deletion.account.body'),
        },
        outcome === 'endsOrganization' && {
          icon: Building,
          tone: 'bad',
          title: t('deletion.organization.title', { name }),
          body: t('deletion.organization.body', { records }),
        },
        waitingCount > 0 && {
          icon: CloudUpload,
          tone: 'bad',
          title: t('backup.waiting', { count: waitingCount }),
          body: t('deletion.waitingGoes', { count: waitingCount }),
        },
        outcome === 'leavesOrganization' && {
          icon: Archive,
          tone: 'good',
          title: t('deletion.kept.title'),
          body: t('deletion.kept.body', { name }),
        },
      ]}
    />
  );
}

function OpenDialog({ onClose, onOpenTeam }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const toast = useToast();
  const outcome = useSelector(selectLeavingOutcome);
  const name = useSelector(selectOrganization)?.name;

  // What will go depends on who is in the team right now.
  useEffect(() => {
    dispatch(syncNow());
  }, [dispatch]);

  async function confirm() {
    const keepOrganization = outcome !== 'endsOrganization';
    try {
      await dispatch(deleteAccount({ keepOrganization }));
    } catch (error) {
      // A refusal means that the team has changed since.
      dispatch(syncNow());
      throw error;
    }
    toast({ message: t('deletion.done') });
  }

  return outcome === 'blocked' ? (
    <LastAdminDialog onOpenTeam={onOpenTeam} onClose={onClose} />
  ) : (
    <Dialog
      visible
      tone="bad"
      icon={Trash}
      title={t('deletion.title')}
      body={t('deletion.body')}
      confirmLabel={t('common:delete')}
      onConfirm={confirm}
      onClose={onClose}
    >
      <WhatGoes outcome={outcome} name={name} />
    </Dialog>
  );
}

// `onOpenTeam` is offered to an admin who has to hand the role over first.
export default function DeleteAccountDialog({ visible, ...props }) {
  return visible ? <OpenDialog {...props} /> : null;
}
