import KeyRound from 'lucide-react-native/icons/key-round';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Card from '../ui/Card.jsx';
import Text from '../ui/Text.jsx';
import VerdictPill from './VerdictPill.jsx';

function SystemCard({ name, icon: Icon, system, wide }) {
  const { tw, colors, textScale } = useLook();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${name}: ${system.word}. ${system.advice}`}
      style={[
        tw`shrink grow gap-1.5 p-3`,
        wide ? tw`basis-full` : { flexBasis: 168 * textScale },
      ]}
    >
      <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
        <Icon size={18} color={colors.muted} />
        <Text weight="semibold" style={tw`grow`}>
          {name}
        </Text>
        <VerdictPill verdict={system.verdict} />
      </View>
      <Text
        size={system.tone === 'warn' ? 'sm' : 'xs'}
        color={system.tone === 'warn' ? 'ink' : 'muted'}
      >
        {system.advice}
      </Text>
    </Card>
  );
}

export default function SystemVerdicts({ starting, charging }) {
  const { t } = useTranslation('battery');
  const { tw } = useLook();
  // Two passes share a line. Anything else has more to say.
  const wide = starting.verdict !== 'ok' || charging.verdict !== 'ok';
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <SystemCard
        name={t('starting')}
        icon={KeyRound}
        system={starting}
        wide={wide}
      />
      <SystemCard
        name={t('charging')}
        icon={Zap}
        system={charging}
        wide={wide}
      />
    </View>
  );
}
