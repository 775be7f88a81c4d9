import Archive from 'lucide-react-native/icons/archive';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Consequences from '../../components/ui/Consequences.jsx';
import { selectSyncStatus } from '../../Store/syncStatus.js';

export default function WhatLeavingDoes({ name }) {
  const { t } = useTranslation('membership');
  const count = useSelector(selectSyncStatus).waitingCount;
  return (
    <Consequences
      items={[
        {
          icon: DoorOpen,
          tone: 'warn',
          title: t('leave.access.title', { name }),
          body: t('leave.access.body'),
        },
        {
          icon: Archive,
          tone: 'good',
          title: t('leave.tests.title'),
          body: t('leave.tests.body'),
        },
        count > 0 && {
          icon: CloudUpload,
          tone: 'warn',
          title: t('account:backup.waiting', { count }),
          body: t('leave.waiting'),
        },
      ]}
    />
  );
}
