import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { dotted } from '../../../rules/words/dotted.js';
import Gradient from '../../components/ui/Gradient.jsx';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';
import {
  selectAccount,
  selectMember,
  selectOrganization,
} from '../../Store/account/session.js';

export default function ProfileCard() {
  const { t } = useTranslation('account');
  const { tw, colors, cramped } = useLook();
  const { email } = useSelector(selectAccount);
  const { role, displayName } = useSelector(selectMember);
  const { name } = useSelector(selectOrganization);
  return (
    <Gradient tone="brand" style={tw`rounded-2xl`}>
      <View style={tw`flex-row items-center gap-3 p-4`}>
        {!cramped && (
          <View
            style={tw`h-11 w-11 items-center justify-center rounded-full bg-glass`}
          >
            <User size={22} color={colors.white} />
          </View>
        )}
        <View accessible style={tw`flex-1 gap-0.5`}>
          <Text size="lg" weight="bold" color="white">
            {name}
          </Text>
          <Text weight="medium" color="white">
            {dotted([displayName, t(`roles.${role}`)])}
          </Text>
          <Text size="xs" color="brand-mist">
            {email}
          </Text>
        </View>
      </View>
    </Gradient>
  );
}
