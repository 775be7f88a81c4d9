import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';

const REQUESTS = {
  incoming: {
    icon: Building,
    tone: 'info',
    buttons: { decline: 'secondary', accept: 'primary' },
  },
  outgoing: { icon: Clock, tone: 'warn', buttons: { withdraw: 'secondary' } },
};

function Connected({ connection: { id, organizationName, acceptedAt } }) {
  const { t } = useTranslation('connections');
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card flush>
      <MenuRow
        icon={Link2}
        tone="good"
        title={organizationName}
        subtitle={t('since', { date: format.date(acceptedAt) })}
        onPress={() => navigation.navigate('SharedTests', { connectionId: id })}
      />
    </Card>
  );
}

function Request({ connection, onAsk }) {
  const { t } = useTranslation('connections');
  const { tw } = useLook();
  const admin = useIsAdmin();
  const { icon, tone, buttons } = REQUESTS[connection.direction];
  const waitsForAdmin = !admin && connection.direction === 'incoming';
  return (
    <Card flush>
      <MenuRow
        icon={icon}
        tone={tone}
        title={connection.organizationName}
        subtitle={t(
          `waiting.${waitsForAdmin ? 'admin' : connection.direction}`,
        )}
      />
      {admin && (
        <View style={tw`flex-row flex-wrap gap-2 px-4 pb-3 pt-1`}>
          {Object.entries(buttons).map(([step, variant]) => (
            <Button
              key={step}
              variant={variant}
              accessibilityHint={connection.organizationName}
              label={t(`${step}.action`)}
              onPress={() => onAsk(step)}
              style={tw`min-w-[46%] shrink grow`}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

export default function ConnectionRow({ connection, onAsk }) {
  return connection.status === 'accepted' ? (
    <Connected connection={connection} />
  ) : (
    <Request connection={connection} onAsk={onAsk} />
  );
}
