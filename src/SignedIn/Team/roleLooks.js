import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';

export const ROLE_LOOKS = {
  admin: { icon: ShieldCheck, tone: 'info' },
  technician: { icon: Wrench, tone: 'neutral' },
};
