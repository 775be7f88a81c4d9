import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import Consequences from '../../components/ui/Consequences.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import { useToast } from '../../context/ToastContext.jsx';
import {
  declineConnection,
  revokeConnection,
} from '../../Store/connections/connectionEdits.js';
import { countTheirTests } from '../../Store/connections/sharing.js';

const THUNKS = {
  decline: declineConnection,
  withdraw: revokeConnection,
  revoke: revokeConnection,
};

function LeavingTests({ connection }) {
  const { t } = useTranslation('connections');
  const { getState } = useStore();
  const [{ total, ofOurs }] = useState(() =>
    countTheirTests(getState(), connection.id),
  );
  const leaving = {
    icon: ClipboardList,
    tone: ofOurs > 0 ? 'warn' : 'neutral',
    title: t('revoke.leaving', { count: total }),
    body: t(ofOurs > 0 ? 'revoke.ofOurs' : 'revoke.noneOfOurs', {
      count: ofOurs,
    }),
  };
  return total > 0 && <Consequences items={[leaving]} />;
}

// `step` is 'decline', 'withdraw' or 'revoke'.
export default function EndDialog({ step, connection, onDone, onClose }) {
  const { t } = useTranslation('connections');
  const dispatch = useDispatch();
  const toast = useToast();
  const name = connection.organizationName;

  async function confirm() {
    await dispatch(THUNKS[step](connection.id));
    toast({ message: t(`${step}.done`, { name }) });
    modalGone().then(onDone);
  }

  return (
    <Dialog
      visible
      icon={Unlink}
      tone="bad"
      title={t(`${step}.title`)}
      body={t(`${step}.body`, { name })}
      confirmLabel={t(`${step}.confirm`)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {step === 'revoke' && <LeavingTests connection={connection} />}
    </Dialog>
  );
}
