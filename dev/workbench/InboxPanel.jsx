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
          <b>{code}</b>
        </a>
      ))}
    </Panel>
  );
}
