import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import {
  acceptConnection,
  changeShare,
} from '../../Store/connections/connectionEdits.js';
import ShareSheet from './share/ShareSheet.jsx';

const THUNKS = { accept: acceptConnection, change: changeShare };

// `step` is 'accept' or 'change'.
export default function ChooseShareSheet({ step, connection, onClose }) {
  const { t } = useTranslation('connections');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const format = useFormat();
  const toast = useToast();
  const { id, organizationName: name, acceptedAt } = connection;

  const action = useAction(async share => {
    await dispatch(THUNKS[step](id, share));
    onClose();
    toast({ message: t(`${step}.done`, { name }) });
  });

  return (
    <ShareSheet
      name={name}
      share={step === 'change' ? connection.share : null}
      confirmLabel={t(`${step}.confirm`)}
      action={action}
      onClose={onClose}
    >
      <Text color="muted" style={tw`-mt-1`}>
        {acceptedAt
          ? t('sharing:choice.since', { date: format.date(acceptedAt) })
          : t('sharing:choice.fromNow')}
      </Text>
    </ShareSheet>
  );
}
