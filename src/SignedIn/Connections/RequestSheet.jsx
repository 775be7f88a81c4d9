import Link2 from 'lucide-react-native/icons/link-2';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { readConnectionCode } from '../../../rules/accounts/joinCodes.js';
import FormField from '../../components/ui/FormField.jsx';
import Text from '../../components/ui/Text.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { requestConnection } from '../../Store/connections/connectionEdits.js';
import ShareSheet from './share/ShareSheet.jsx';

// The form outlives the sheet, so closing it keeps what was typed.
export default function RequestSheet({ visible, onClose }) {
  const { t } = useTranslation('connections');
  const dispatch = useDispatch();
  const toast = useToast();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { code: '' },
  });

  const send = useAction(share =>
    handleSubmit(async ({ code }) => {
      const { organizationName: name } = await dispatch(
        requestConnection(readConnectionCode(code).value, share),
      );
      reset();
      onClose();
      toast({ message: t('request.done', { name }) });
    })(),
  );

  function close() {
    send.clearError();
    onClose();
  }

  return (
    visible && (
      <ShareSheet
        title={t('request.open')}
        confirmLabel={t('request.send')}
        action={send}
        onClose={close}
      >
        <FormField
          control={control}
          name="code"
          rule={readConnectionCode}
          icon={Link2}
          label={t('request.label')}
          hint={t('request.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChange={send.clearError}
        />
        <View>
          <Text weight="semibold">{t('sharing:choice.titleUnnamed')}</Text>
          <Text size="xs" color="muted">
            {t('sharing:choice.fromNow')}
          </Text>
        </View>
      </ShareSheet>
    )
  );
}
