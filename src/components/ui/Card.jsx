import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

// `flush` is for a card of menu rows, which bring their own padding.
export default function Card({ flush = false, style, ...props }) {
  const { tw } = useLook();
  return (
    <View
      style={[
        tw`rounded-2xl border border-line bg-card`,
        flush ? tw`py-1` : tw`gap-3 p-4`,
        style,
      ]}
      {...props}
    />
  );
}
