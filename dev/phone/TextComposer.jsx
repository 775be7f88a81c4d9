import SystemSheet from './SystemSheet.jsx';

export default function TextComposer({ to, body, onClose }) {
  return (
    <SystemSheet
      title="Text message"
      footnote="On a phone, its own messaging app opens with this draft."
      onClose={onClose}
    >
      <dl>
        <dt>To</dt>
        <dd>{to}</dd>
      </dl>
      <p className="message">{body}</p>
    </SystemSheet>
  );
}
