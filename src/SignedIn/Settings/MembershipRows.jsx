import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import LastAdminDialog from '../../components/account/LastAdminDialog.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import {
  leaveOrganization,
  selectLeavingOutcome,
} from '../../Store/account/membership.js';
import { selectOrganization } from '../../Store/account/session.js';
import WhatLeavingDoes from './WhatLeavingDoes.jsx';

export default function MembershipRows() {
  const { t } = useTranslation('membership');
  const { tw } = useLook();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toast = useToast();
  const outcome = useSelector(selectLeavingOutcome);
  const { name } = useSelector(selectOrganization);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const unlessBlocked = action =>
    outcome === 'blocked' ? () => setDialog('lastAdmin') : action;

  async function leave() {
    await dispatch(leaveOrganization());
    toast({ message: t('leave.done', { name }) });
  }

  return (
    <>
      <MenuRow
        icon={Ticket}
        title={t('join.title')}
        subtitle={t('join.hint')}
        onPress={unlessBlocked(() => navigation.navigate('JoinTeam'))}
      />
      {outcome !== 'endsOrganization' && (
        <View style={tw`border-t border-line`}>
          <MenuRow
            icon={DoorOpen}
            title={t('leave.action')}
            subtitle={t('leave.hint')}
            onPress={unlessBlocked(() => setDialog('leave'))}
          />
        </View>
      )}
      <Dialog
        visible={dialog === 'leave'}
        tone="bad"
        icon={DoorOpen}
        title={t('leave.title')}
        confirmLabel={t('leave.confirm')}
        onConfirm={leave}
        onClose={close}
      >
        <WhatLeavingDoes name={name} />
      </Dialog>
      {dialog === 'lastAdmin' && (
        <LastAdminDialog
          onOpenTeam={() => navigation.navigate('Team')}
          onClose={close}
        />
      )}
    </>
  );
}
