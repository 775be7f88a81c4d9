import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { bringIntoView } from '../phone/frame.js';
import { TEST_LOGINS } from '../testLogins.js';
import { world } from '../world.js';
import Panel from './Panel.jsx';

async function fetchToken(login) {
  if (world.read().airplaneMode) {
    throw new Error('Signing in needs the network. Leave airplane mode first.');
  }
  const answer = await fetch(`/workbench/logins/${login}`, { method: 'POST' });
  if (!answer.ok) {
    throw new Error(await answer.text());
  }
  return (await answer.json()).token;
}

export default function LoginsPanel({ onToken }) {
  const [busyWith, setBusyWith] = useState(null);
  const [trouble, setTrouble] = useState(null);

  async function signIn(login) {
    setBusyWith(login);
    setTrouble(null);
    try {
      await onToken(await fetchToken(login));
      bringIntoView('phone');
    } catch (error) {
      setTrouble(error.message);
    }
    setBusyWith(null);
  }

  return (
    <Panel name="logins" icon={KeyRound} title="Test logins" trouble={trouble}>
      <div className="logins">
        {Object.entries(TEST_LOGINS).map(([login, { label, email, hint }]) => (
          <button
            key={login}
            type="button"
            aria-label={`Sign in as ${label}`}
            aria-busy={busyWith === login}
            title={email}
            data-initial={label[0]}
            disabled={busyWith !== null}
            onClick={() => signIn(login)}
          >
            <b>Sign in as {label}</b>
            <small>{hint}</small>
          </button>
        ))}
      </div>
    </Panel>
  );
}
