import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Link2 from 'lucide-react-native/icons/link-2';
import Unlink from 'lucide-react-native/icons/unlink';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { useErrorToast } from '../../components/ui/useErrorToast.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { dismissDeclined } from '../../Store/connections/connectionEdits.js';
import { useShareTexts } from './useShareTexts.js';

function Accepted({ connection }) {
  const navigation = useNavigation();
  const { ours, theirs } = useShareTexts(connection);
  return (
    <MenuRow
      icon={Link2}
      tone={connection.share ? 'good' : 'warn'}
      title={connection.organizationName}
      subtitle={`${ours}\n${theirs}`}
      onPress={() =>
        navigation.navigate('Connection', { connectionId: connection.id })
      }
    />
  );
}

// `steps` has each button's variant.
function Buttons({ steps, connection, onAsk }) {
  const { t } = useTranslation('connections');
  const { tw } = useLook();
  return (
    useIsAdmin() && (
      <View style={tw`flex-row flex-wrap gap-2 px-4 pb-3 pt-1`}>
        {Object.entries(steps).map(([step, variant]) => (
          <Button
            key={step}
            variant={variant}
            accessibilityHint={connection.organizationName}
            label={t(`${step}.action`)}
            onPress={() => onAsk(step)}
            style={tw`min-w-[38%] shrink grow`}
          />
        ))}
      </View>
    )
  );
}

function Incoming({ connection, onAsk }) {
  const { t } = useTranslation('connections');
  const offer = connection.theirScope ?? 'none';
  const waiting = t(
    useIsAdmin() ? `waiting.incoming.${offer}` : 'waiting.admin',
  );
  return (
    <>
      <MenuRow
        icon={Building}
        tone="info"
        title={connection.organizationName}
        subtitle={waiting}
      />
      <Buttons
        steps={{ decline: 'secondary', accept: 'primary' }}
        connection={connection}
        onAsk={onAsk}
      />
    </>
  );
}

function Outgoing({ connection, onAsk }) {
  const { t } = useTranslation('connections');
  const { ours } = useShareTexts(connection);
  return (
    <>
      <MenuRow
        icon={Clock}
        tone="warn"
        title={connection.organizationName}
        subtitle={`${t('waiting.outgoing')}\n${ours}`}
      />
      <Buttons
        steps={{ withdraw: 'secondary', change: 'secondary' }}
        connection={connection}
        onAsk={onAsk}
      />
    </>
  );
}

function Declined({ connection: { id, organizationName, updatedAt } }) {
  const { t } = useTranslation('connections');
  const dispatch = useDispatch();
  const format = useFormat();
  const showError = useErrorToast();
  const dismiss = () => dispatch(dismissDeclined(id)).catch(showError);
  return (
    <MenuRow
      icon={Unlink}
      tone="neutral"
      title={organizationName}
      subtitle={t('declined', { date: format.date(updatedAt) })}
      trailing={
        useIsAdmin() && (
          <IconButton icon={X} label={t('common:dismiss')} onPress={dismiss} />
        )
      }
    />
  );
}

const ROWS = {
  accepted: Accepted,
  incoming: Incoming,
  outgoing: Outgoing,
  declined: Declined,
};

export default function ConnectionRow({ section, ...props }) {
  const Row = ROWS[section];
  return (
    <Card flush>
      <Row {...props} />
    </Card>
  );
}
