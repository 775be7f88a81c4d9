import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spaceJoinCode } from '../../../rules/accounts/joinCodes.js';
import CopyButton from '../../components/ui/CopyButton.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Rows from '../../components/ui/Rows.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';

export default function OpenInvites({ invites, onOpen }) {
  const { t } = useTranslation('team');
  const { tw } = useLook();
  const format = useFormat();
  if (invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle spaced>
        {t('invite.open', { count: invites.length })}
      </SectionTitle>
      <Rows>
        {invites.map(invite => (
          <View key={invite.id} style={tw`flex-row items-center pr-2`}>
            <View style={tw`flex-1`}>
              <MenuRow
                icon={Ticket}
                tone="warn"
                title={spaceJoinCode(invite.code)}
                subtitle={t('invite.expires', {
                  date: format.date(invite.expiresAt),
                })}
                trailing={null}
                onPress={() => onOpen(invite)}
              />
            </View>
            <CopyButton text={invite.code} what={t('invite.what')} />
          </View>
        ))}
      </Rows>
    </>
  );
}
