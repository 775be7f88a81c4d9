import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { readEmail } from '../../rules/accounts/fields.js';
import LeftBehindNotices from '../components/account/LeftBehindNotices.jsx';
import Button from '../components/ui/Button.jsx';
import ErrorNotice from '../components/ui/ErrorNotice.jsx';
import Notice from '../components/ui/Notice.jsx';
import { useDevice } from '../context/DeviceContext.jsx';
import { useAction } from '../hooks/useAction.js';
import { selectKeptTests } from '../Store/account/keptTests.js';
import { signInWithPasskey } from '../Store/account/passkeys.js';
import { selectSignOutReason } from '../Store/account/session.js';
import KeptTestsNotice from './KeptTestsNotice.jsx';
import OneFieldForm from './OneFieldForm.jsx';
import WelcomePage from './WelcomePage.jsx';

export default function AddressStep({ onSend, onTrySample }) {
  const { t } = useTranslation('signIn');
  const signOutReason = useSelector(selectSignOutReason);
  const keptTests = useSelector(selectKeptTests);
  const { passkeys } = useDevice();
  const dispatch = useDispatch();
  const passkey = useAction(() => dispatch(signInWithPasskey()));
  return (
    <WelcomePage
      compact={Boolean(signOutReason) || keptTests.length > 0}
      title={t('address.title')}
      lead={t('address.lead')}
    >
      {signOutReason && (
        <Notice
          title={t(`signedOut.${signOutReason}.title`)}
          body={t(`signedOut.${signOutReason}.body`)}
        />
      )}
      <LeftBehindNotices />
      {keptTests.length > 0 && <KeptTestsNotice tests={keptTests} />}
      <OneFieldForm
        rule={readEmail}
        onSubmit={onSend}
        submitLabel={t('address.send')}
        icon={Mail}
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ErrorNotice error={passkey.error} />
      {passkeys.isSupported() && (
        <Button
          variant="onBrandOutline"
          icon={KeyRound}
          label={t('address.passkey')}
          busy={passkey.busy}
          onPress={passkey.run}
        />
      )}
      <Button
        variant="onBrandOutline"
        icon={QrCode}
        label={t('firstSteps:trial.start')}
        onPress={onTrySample}
      />
    </WelcomePage>
  );
}
