import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SIGN_IN_CODE_LENGTH } from '../../rules/accounts/fields.js';
import Button from '../components/ui/Button.jsx';
import ErrorNotice from '../components/ui/ErrorNotice.jsx';
import { useLook } from '../context/LookContext.jsx';
import { useToast } from '../context/ToastContext.jsx';
import { useAction } from '../hooks/useAction.js';
import { verifyCode } from '../Store/account/session.js';
import CodeBoxes from './CodeBoxes.jsx';
import WelcomePage from './WelcomePage.jsx';

export default function CodeStep({
  email,
  requestId,
  onResend,
  onChangeAddress,
}) {
  const { t } = useTranslation('signIn');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const verify = useAction(code => dispatch(verifyCode({ requestId, code })));
  const resend = useAction(async () => {
    verify.clearError();
    await onResend();
    toast({ message: t('code.resent') });
  });

  return (
    <WelcomePage title={t('code.title')} lead={t('code.lead', { email })}>
      <CodeBoxes
        label={t('code.label')}
        length={SIGN_IN_CODE_LENGTH}
        typed={typed}
        wrong={verify.error?.code === 'sign_in_code_wrong'}
        onChange={setTyped}
        onFilled={verify.run}
      />
      <ErrorNotice error={verify.error ?? resend.error} />
      <Button
        variant="onBrand"
        label={t('code.verify')}
        busy={verify.busy}
        disabled={typed.length < SIGN_IN_CODE_LENGTH}
        onPress={() => verify.run(typed)}
      />
      <View style={tw`-mx-3 flex-row flex-wrap justify-around`}>
        <Button
          variant="onBrandQuiet"
          label={t('code.resend')}
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button
          variant="onBrandQuiet"
          label={t('code.changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
    </WelcomePage>
  );
}
