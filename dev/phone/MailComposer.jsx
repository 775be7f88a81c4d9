import Attachment from './Attachment.jsx';
import SystemSheet from './SystemSheet.jsx';

export default function MailComposer({ file, to, subject, body, onClose }) {
  return (
    <SystemSheet
      title="Mail composer"
      footnote="On a phone, its own mail app opens with this draft."
      onClose={onClose}
    >
      <dl>
        <dt>To</dt>
        <dd>{to}</dd>
        <dt>Subject</dt>
        <dd>{subject}</dd>
      </dl>
      <p className="message">{body}</p>
      <Attachment file={file} />
    </SystemSheet>
  );
}
