import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { requestCode } from '../Store/session.js';
import AddressStep from './AddressStep.jsx';
import CodeStep from './CodeStep.jsx';

export default function SignInScreen() {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const [{ email, requestId }, setRequest] = useState({ email: '' });

  async function sendCode(address) {
    const id = await dispatch(requestCode(address, i18n.language));
    setRequest({ email: address, requestId: id });
  }

  return requestId ? (
    <CodeStep
      key={requestId}
      email={email}
      requestId={requestId}
      onResend={() => sendCode(email)}
      onChangeAddress={() => setRequest({ email })}
    />
  ) : (
    <AddressStep email={email} onSend={sendCode} />
  );
}
