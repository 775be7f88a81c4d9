import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { readEmail } from '../../rules/accounts.js';
import Notice from '../components/Notice.jsx';
import { selectSignOutReason } from '../Store/session.js';
import OneFieldForm from './OneFieldForm.jsx';
import WelcomePage from './WelcomePage.jsx';

export default function AddressStep({ email, onSend }) {
  const { t } = useTranslation('signIn');
  const signOutReason = useSelector(selectSignOutReason);
  return (
    <WelcomePage title={t('address.title')} lead={t('address.lead')}>
      {signOutReason && (
        <Notice
          title={t(`signedOut.${signOutReason}.title`)}
          body={t(`signedOut.${signOutReason}.body`)}
        />
      )}
      <OneFieldForm
        rule={readEmail}
        initial={email}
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
    </WelcomePage>
  );
}
