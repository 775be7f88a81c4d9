import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import MenuRow from './MenuRow.jsx';

// A row that opens to show fields that are rarely used. `mustOpen` opens it, as for an error inside.
export default function Fold({ mustOpen = false, children, ...row }) {
  const { tw, colors } = useLook();
  const [open, setOpen] = useState(false);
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
      />
      {open && <View style={tw`gap-3 px-4 pb-4`}>{children}</View>}
    </View>
  );
}
