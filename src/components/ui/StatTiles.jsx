import { Children } from 'react';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

// Four <StatTile>s on one line. Where their words need more room they go two and two, never three and one.
export default function StatTiles({ children }) {
  const { tw, narrow, cramped } = useLook();
  const tiles = Children.toArray(children);
  const gap = narrow && !cramped ? 'gap-1.5' : 'gap-2';
  const pair = tw`shrink grow flex-row ${gap} ${cramped ? 'w-full' : ''}`;
  return (
    <View style={tw`flex-row flex-wrap ${gap}`}>
      <View style={pair}>{tiles.slice(0, 2)}</View>
      <View style={pair}>{tiles.slice(2)}</View>
    </View>
  );
}
