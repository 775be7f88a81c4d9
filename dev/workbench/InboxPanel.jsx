import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useState } from 'react';
import Panel from './Panel.jsx';

const POLL_MS = 1500;

function useLatestMail() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    function refresh() {
      if (navigator.onLine && !document.hidden) {
        fetch('/workbench/inbox')
          .then(answer => answer.json())
          .then(setMessages, () => setMessages(null));
      }
    }
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return messages;
}

export default function InboxPanel() {
  const messages = useLatestMail();
  const [sentNone, setSentNone] = useState(false);

  // The panel says so by itself when the server doesn't answer.
  const sendSummaries = () =>
    fetch('/workbench/digests', { method: 'POST' })
      .then(answer => answer.json())
      .then(
        ({ sent }) => setSentNone(sent === 0),
        () => {},
      );

  return (
    <Panel
      name="inbox"
      icon={Inbox}
      title="Inbox"
      trouble={!messages && 'No answer. Is “npm run dev” still running?'}
    >
      {messages?.length === 0 && (
        <p className="hint">
          Type any address into the phone, and its message lands here. Nothing
          leaves this computer.
        </p>
      )}
      {messages?.map(({ number, to, code }) => (
        <a
          key={number}
          className="mail"
          href={`/workbench/inbox/${number}`}
          target="_blank"
        >
          <span>{to}</span>
          {code ? <b>{code}</b> : <strong>Summary</strong>}
        </a>
      ))}
      <button type="button" className="action" onClick={sendSummaries}>
        Send summaries now
      </button>
      {sentNone && (
        <p className="hint" role="status">
          Nobody has one to get. Turn on Summary by e-mail in Settings, in an
          organization with open work.
        </p>
      )}
    </Panel>
  );
}
