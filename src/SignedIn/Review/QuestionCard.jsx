import { View } from 'react-native';
import Text from '../../components/ui/Text.jsx';
import { useAnnouncement } from '../../components/ui/useAnnouncement.js';
import { useLook } from '../../context/LookContext.jsx';

// Something that only the user can know. It is outlined while Save is `waiting` for it.
export default function QuestionCard({ title, detail, waiting, children }) {
  const { tw } = useLook();
  useAnnouncement(waiting && title);
  return (
    <View
      style={tw`overflow-hidden rounded-2xl border bg-card ${waiting ? 'border-link' : 'border-line'}`}
    >
      <View style={tw`gap-0.5 px-3.5 pt-3.5`}>
        <Text role="heading" aria-level={2} size="md" weight="bold">
          {title}
        </Text>
        {detail ? <Text color="muted">{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}
