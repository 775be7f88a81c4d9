import FileText from 'lucide-react-native/icons/file-text';

export default function Attachment({ file }) {
  const opensInBrowser = file.mimeType === 'application/pdf';
  return (
    <a
      className="attachment"
      href={file.path}
      target="_blank"
      download={opensInBrowser ? undefined : file.name}
    >
      <FileText size={28} color="currentColor" aria-hidden />
      {file.name}
    </a>
  );
}
