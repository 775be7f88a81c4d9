import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AwaitingServer from '../../components/ui/AwaitingServer.jsx';
import Button from '../../components/ui/Button.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Rows from '../../components/ui/Rows.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAddPasskey } from '../../components/account/useAddPasskey.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useServerData } from '../../hooks/useServerData.js';
import { loadPasskeys, removePasskey } from '../../Store/account/passkeys.js';

function PasskeyRow({
  passkey: { provider, createdAt, lastUsedAt },
  onRemove,
}) {
  const { t } = useTranslation('account');
  const { tw } = useLook();
  const format = useFormat();
  const name = provider ?? t('passkeys.unnamed');
  const added = t('passkeys.addedOn', { date: format.date(createdAt) });
  const used = lastUsedAt
    ? t('passkeys.usedOn', { date: format.date(lastUsedAt) })
    : t('passkeys.unused');
  return (
    <MenuRow
      icon={KeyRound}
      tone="good"
      title={name}
      subtitle={`${added}\n${used}`}
      trailing={
        <IconButton
          icon={Trash}
          color="alert"
          label={t('passkeys.remove.action', { name })}
          onPress={onRemove}
          style={tw`-mr-2`}
        />
      }
    />
  );
}

export default function PasskeysScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const toast = useToast();
  const supported = useDevice().passkeys.isSupported();
  const { data: passkeys, error, reload } = useServerData(loadPasskeys);
  const add = useAddPasskey(reload);
  const [removingId, setRemovingId] = useState(null);
  useHeader({ title: t('passkeys.title') });

  async function remove() {
    await dispatch(removePasskey(removingId)).finally(reload);
    add.clearError();
    toast({ message: t('passkeys.remove.done') });
  }

  if (!passkeys) {
    return (
      <AwaitingServer
        title={t('passkeys.unavailable')}
        error={error}
        onRetry={reload}
      />
    );
  }
  return (
    <Screen
      footer={
        supported ? (
          <>
            <ErrorNotice error={add.error} />
            <Button
              icon={Plus}
              label={t('passkeys.add')}
              busy={add.busy}
              onPress={add.run}
            />
          </>
        ) : (
          <Notice title={t('passkeys.unsupported')} />
        )
      }
    >
      <ErrorNotice error={error} onRetry={reload} />
      {passkeys.length === 0 ? (
        <EmptyState
          icon={KeyRound}
          title={t('passkeys.empty')}
          hint={t('passkeys.lead')}
        />
      ) : (
        <>
          <Text color="muted">{t('passkeys.lead')}</Text>
          <Rows>
            {passkeys.map(passkey => (
              <PasskeyRow
                key={passkey.id}
                passkey={passkey}
                onRemove={() => setRemovingId(passkey.id)}
              />
            ))}
          </Rows>
        </>
      )}
      <Dialog
        visible={removingId !== null}
        tone="bad"
        icon={KeyRound}
        title={t('passkeys.remove.title')}
        body={t('passkeys.remove.body')}
        confirmLabel={t('passkeys.remove.confirm')}
        onConfirm={remove}
        onClose={() => setRemovingId(null)}
      />
    </Screen>
  );
}
