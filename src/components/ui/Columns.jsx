import { Children } from 'react';
import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';

const upTo = length => Array.from({ length }, (_, index) => index);

// Its children in rows of `count`, all of one width, in a short last row too.
export default function Columns({ count, gap = 0, children }) {
  const { tw } = useLook();
  const cells = Children.toArray(children);
  return (
    <View style={{ gap }}>
      {upTo(Math.ceil(cells.length / count)).map(row => (
        <View key={row} style={[tw`flex-row`, { gap }]}>
          {upTo(count).map(column => (
            <View key={column} style={tw`flex-1`}>
              {cells[row * count + column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
