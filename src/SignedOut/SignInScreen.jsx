import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { requestCode } from '../Store/session.js';
import AddressStep from './AddressStep.jsx';
import CodeStep from './CodeStep.jsx';

// The code step is a second copy of this route, so that going back returns to the address.
export default function SignInScreen({ navigation, route }) {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();

  async function sendCode(email) {
    return {
      email,
      requestId: await dispatch(requestCode(email, i18n.language)),
    };
  }

  if (!route.params) {
    return (
      <AddressStep
        onSend={async email =>
          navigation.push(route.name, await sendCode(email))
        }
      />
    );
  }
  const { email, requestId } = route.params;
  return (
    <CodeStep
      key={requestId}
      email={email}
      requestId={requestId}
      onResend={async () => navigation.setParams(await sendCode(email))}
      onChangeAddress={navigation.goBack}
    />
  );
}
