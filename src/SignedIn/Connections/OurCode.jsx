import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import JoinCodeCard from '../../components/account/JoinCodeCard.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { selectOrganization } from '../../Store/account/session.js';

export default function OurCode() {
  const { t } = useTranslation('connections');
  const { tw } = useLook();
  const { sharing } = useDevice();
  const { name, connectionCode: code } = useSelector(selectOrganization);
  const share = useAction(() =>
    sharing.shareText(t('code.message', { name, code })),
  );
  return (
    <>
      <JoinCodeCard
        label={t('code.label')}
        code={code}
        what={t('code.what')}
        hint={t('code.hint')}
      >
        <IconButton
          icon={Share2}
          color="white"
          label={t('code.share')}
          onPress={share.run}
          style={tw`bg-glass`}
        />
      </JoinCodeCard>
      <ErrorNotice error={share.error} />
    </>
  );
}
