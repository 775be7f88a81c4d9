import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  forgetCodeRequest,
  requestCode,
  selectCodeRequest,
} from '../Store/signIn.js';
import AddressStep from './AddressStep.jsx';
import CodeStep from './CodeStep.jsx';

// The code step is a second copy of this route, so that going back returns to the address.
export default function SignInScreen({ navigation, route }) {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const request = useSelector(selectCodeRequest);
  const awaitedAt = request?.email;
  const email = route.params?.email;
  const sendCode = to => dispatch(requestCode(to, i18n.language));

  useEffect(() => {
    if (email) {
      return navigation.addListener('beforeRemove', () =>
        dispatch(forgetCodeRequest()),
      );
    }
    if (awaitedAt) {
      navigation.push(route.name, { email: awaitedAt });
    }
  }, [dispatch, navigation, route.name, email, awaitedAt]);

  return email ? (
    <CodeStep
      key={request?.requestId}
      email={email}
      requestId={request?.requestId}
      onResend={() => sendCode(email)}
      onChangeAddress={navigation.goBack}
    />
  ) : (
    <AddressStep onSend={sendCode} />
  );
}
