import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Card from '../ui/Card.jsx';
import Text from '../ui/Text.jsx';
import VerdictPill from './VerdictPill.jsx';

function SystemCard({ system: { name, icon: Icon, verdict, word, advice } }) {
  const { tw, colors, textScale } = useLook();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${name}: ${word}. ${advice}`}
      style={[tw`shrink grow gap-1.5 p-3`, { flexBasis: 168 * textScale }]}
    >
      <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
        <Icon size={18} color={colors.muted} />
        <Text weight="semibold" style={tw`grow`}>
          {name}
        </Text>
        <VerdictPill verdict={verdict} />
      </View>
      <Text size="xs" color="muted">
        {advice}
      </Text>
    </Card>
  );
}

// A small card for each of these systems that was tested, and one quiet line for the rest.
export default function SystemVerdicts({ systems }) {
  const { t } = useTranslation('testDetail');
  const { tw } = useLook();
  const untested = systems.filter(({ verdict }) => verdict === 'not_tested');
  const tested = systems.filter(system => !untested.includes(system));
  return (
    <>
      {tested.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {tested.map(system => (
            <SystemCard key={system.id} system={system} />
          ))}
        </View>
      )}
      {untested.length > 0 && (
        <Text size="xs" color="muted" style={tw`text-center`}>
          {t(`notTested.${untested.length > 1 ? 'both' : untested[0].id}`)}
        </Text>
      )}
    </>
  );
}
