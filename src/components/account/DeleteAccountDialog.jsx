import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { leavingOutcome } from '../../../rules/accounts/roles.js';
import { useToast } from '../../context/ToastContext.jsx';
import { selectAssets } from '../../Store/assets.js';
import {
  deleteAccount,
  selectMember,
  selectMembers,
  selectOrganization,
} from '../../Store/session.js';
import { selectSyncStatus, syncNow } from '../../Store/syncStatus.js';
import { selectOwnTests } from '../../Store/tests.js';
import Consequences from '../ui/Consequences.jsx';
import Dialog from '../ui/Dialog.jsx';

const selectOutcome = state =>
  leavingOutcome(selectMember(state), selectMembers(state));

function WhatGoes({ outcome, name }) {
  const { t } = useTranslation('account');
  const testCount = useSelector(state => selectOwnTests(state).length);
  const assetCount = useSelector(state => selectAssets(state).length);
  const { waitingCount } = useSelector(selectSyncStatus);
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
          body: t('deletion.organization.body', {
            tests: t('deletion.tests', { count: testCount }),
            assets: t('deletion.assets', { count: assetCount }),
          }),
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
  const outcome = useSelector(selectOutcome);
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
    <Dialog
      visible
      tone="warn"
      icon={ShieldCheck}
      title={t('deletion.blocked.title')}
      body={t('deletion.blocked.body', { name })}
      confirmLabel={t('deletion.blocked.action')}
      onConfirm={onOpenTeam}
      onClose={onClose}
    />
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
