import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import Consequences from '../../components/ui/Consequences.jsx';

export default function WhatIsShared() {
  const { t } = useTranslation('connections');
  return (
    <Consequences
      items={[
        {
          icon: Eye,
          tone: 'info',
          title: t('shared.title'),
          body: t('shared.body'),
        },
        {
          icon: EyeOff,
          tone: 'neutral',
          title: t('private.title'),
          body: t('private.body'),
        },
      ]}
    />
  );
}
