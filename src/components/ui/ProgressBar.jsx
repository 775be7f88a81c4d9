import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

// `progress` runs from 0 to 1. `color` and `track` name roles.
export default function ProgressBar({
  progress,
  label,
  color = 'link',
  track = 'line',
}) {
  const { tw } = useLook();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-1.5 self-stretch overflow-hidden rounded-full bg-${track}`}
    >
      <View
        style={[tw`h-full rounded-full bg-${color}`, { width: `${percent}%` }]}
      />
    </View>
  );
}
