import Attachment from './Attachment.jsx';
import SystemSheet from './SystemSheet.jsx';

export default function ShareSheet({ file, text, onClose }) {
  return (
    <SystemSheet
      title="Share sheet"
      footnote="On a phone, the apps that can take this are listed here."
      onClose={onClose}
    >
      {file ? <Attachment file={file} /> : <p className="message">{text}</p>}
    </SystemSheet>
  );
}
