import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import MenuRow from './MenuRow.jsx';

// A row that opens to show fields that are rarely used. `mustOpen` opens it, as for an error inside.
// While it is closed, a `summary` of what they hold takes the subtitle's place.
export default function Fold({
  summary,
  startsOpen = false,
  mustOpen = false,
  children,
  ...row
}) {
  const { tw, colors } = useLook();
  const [open, setOpen] = useState(startsOpen);
  if (mustOpen && !open) {
    setOpen(true);
  }
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <View>
      <MenuRow
        tone="neutral"
        aria-expanded={open}
        trailing={<Chevron size={20} color={colors.muted} />}
        onPress={() => setOpen(!open)}
        {...row}
        {...(summary && !open && { subtitle: summary })}
      />
      {open && <View style={tw`gap-3 px-4 pb-4`}>{children}</View>}
    </View>
  );
}
