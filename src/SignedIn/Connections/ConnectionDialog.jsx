import Link2 from 'lucide-react-native/icons/link-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Dialog from '../../components/ui/Dialog.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import { useToast } from '../../context/ToastContext.jsx';
import {
  acceptConnection,
  declineConnection,
  revokeConnection,
} from '../../Store/connections.js';
import WhatIsShared from './WhatIsShared.jsx';

const STEPS = {
  accept: { icon: Link2, tone: 'info', thunk: acceptConnection },
  decline: { icon: Unlink, tone: 'bad', thunk: declineConnection },
  withdraw: { icon: Unlink, tone: 'bad', thunk: revokeConnection },
  revoke: { icon: Unlink, tone: 'bad', thunk: revokeConnection },
};

export default function ConnectionDialog({
  step,
  connection,
  onDone,
  onClose,
}) {
  const { t } = useTranslation('connections');
  const dispatch = useDispatch();
  const toast = useToast();
  const { icon, tone, thunk } = STEPS[step];
  const name = connection.organizationName;

  async function confirm() {
    await dispatch(thunk(connection.id));
    toast({ message: t(`${step}.done`, { name }) });
    modalGone().then(onDone);
  }

  return (
    <Dialog
      visible
      icon={icon}
      tone={tone}
      title={t(`${step}.title`)}
      body={t(`${step}.body`, { name })}
      confirmLabel={t(`${step}.confirm`)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {step === 'accept' && <WhatIsShared />}
    </Dialog>
  );
}
