import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  forgetCodeRequest,
  requestCode,
  selectCodeRequest,
} from '../Store/account/signIn.js';
import AddressStep from './AddressStep.jsx';
import CodeStep from './CodeStep.jsx';

// The code step is a second copy of this route, so that going back returns to the address.
// After a restart, the first copy shows it.
export default function SignInScreen({ navigation, route }) {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const request = useSelector(selectCodeRequest);
  const [email, setEmail] = useState(request?.email);
  const sendCode = to => dispatch(requestCode(to, i18n.language));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(forgetCodeRequest()),
      ),
    [dispatch, navigation],
  );

  async function askForCode(to) {
    await sendCode(to);
    navigation.push(route.name);
  }

  function changeAddress() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      dispatch(forgetCodeRequest());
      setEmail(null);
    }
  }

  return email ? (
    <CodeStep
      key={request?.requestId}
      email={email}
      requestId={request?.requestId}
      onResend={() => sendCode(email)}
      onChangeAddress={changeAddress}
    />
  ) : (
    <AddressStep
      onSend={askForCode}
      onTrySample={() => navigation.navigate('SampleCodes')}
    />
  );
}
