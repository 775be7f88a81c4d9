import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

const BADGES = {
  local: { word: 'pending', icon: CloudUpload, tone: 'info' },
  failed: { word: 'failed', icon: CloudAlert, tone: 'bad' },
};

// A Pill's props for a record that is not backed up.
export function syncBadge(t, { syncState }) {
  const { word, icon, tone } = BADGES[syncState] ?? {};
  return word && { label: t(`common:${word}`), icon, tone };
}
