import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import JoinCodeCard from '../../components/account/JoinCodeCard.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Text from '../../components/ui/Text.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { selectOrganization } from '../../Store/account/session.js';
import { cancelInvite } from '../../Store/account/team.js';

export default function InviteSheet({ invite, onChanged, onClose }) {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const toast = useToast();
  const { sharing } = useDevice();
  const name = useSelector(selectOrganization)?.name;
  const date = useFormat().dateAndTime(invite.expiresAt);

  const share = useAction(() =>
    sharing.shareText(t('invite.message', { name, code: invite.code, date })),
  );
  const cancel = useAction(async () => {
    await dispatch(cancelInvite(invite.id)).finally(onChanged);
    onClose();
    toast({ message: t('invite.cancelled') });
  });

  return (
    <Sheet visible title={t('invite.create')} onClose={onClose}>
      <JoinCodeCard
        label={t('invite.label')}
        code={invite.code}
        what={t('invite.what')}
        hint={t('invite.lifetime', { date })}
      />
      <Text color="muted">{t('invite.steps', { name })}</Text>
      <ErrorNotice error={cancel.error ?? share.error} />
      <Button icon={Share2} label={t('invite.share')} onPress={share.run} />
      <Button
        variant="dangerOutline"
        label={t('invite.cancel')}
        busy={cancel.busy}
        onPress={cancel.run}
      />
    </Sheet>
  );
}
