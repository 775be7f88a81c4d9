import Link2 from 'lucide-react-native/icons/link-2';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { readConnectionCode } from '../../../rules/accounts/joinCodes.js';
import Button from '../../components/ui/Button.jsx';
import FormField from '../../components/ui/FormField.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useErrorText } from '../../components/ui/useErrorText.js';
import { requestConnection } from '../../Store/connections.js';
import WhatIsShared from './WhatIsShared.jsx';

// The form outlives the sheet, so closing it keeps what was typed.
export default function RequestSheet({ visible, onClose }) {
  const { t } = useTranslation('connections');
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useErrorText();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { code: '' },
  });

  const send = useAction(
    handleSubmit(async ({ code }) => {
      const { organizationName: name } = await dispatch(
        requestConnection(readConnectionCode(code).value),
      );
      reset();
      onClose();
      toast({ message: t('request.done', { name }) });
    }),
  );

  function close() {
    send.clearError();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('request.open')}
      onClose={() => send.busy || close()}
    >
      <FormField
        control={control}
        name="code"
        rule={readConnectionCode}
        icon={Link2}
        label={t('request.label')}
        hint={t('request.hint')}
        error={send.error && errorText(send.error)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onChange={send.clearError}
        onSubmitEditing={() => send.run()}
      />
      <WhatIsShared />
      <Button label={t('request.send')} busy={send.busy} onPress={send.run} />
    </Sheet>
  );
}
