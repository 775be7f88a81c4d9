import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { CODE_GROWTH } from '../../look/textScale.js';
import Card from './Card.jsx';
import CopyButton from './CopyButton.jsx';
import Text from './Text.jsx';

// A card of [{label, value, copy?}]. Facts with no value are left out, and with none there is no card.
export default function Facts({ facts }) {
  const { tw, narrow, textScale } = useLook();
  const known = facts.filter(({ value }) => value);
  return (
    known.length > 0 && (
      <Card style={tw`gap-0 py-2`}>
        {known.map(({ label, value, copy }) => (
          <View key={label} style={tw`flex-row items-center`}>
            <View
              accessible
              style={tw`flex-1 py-1.5 ${narrow ? '' : 'flex-row items-baseline gap-3'}`}
            >
              <Text
                size="xs"
                color="muted"
                style={!narrow && { width: 88 * textScale }}
              >
                {label}
              </Text>
              <Text
                selectable
                weight="medium"
                {...(copy && { maxFontSizeMultiplier: CODE_GROWTH })}
                style={!narrow && tw`flex-1`}
              >
                {value}
              </Text>
            </View>
            {copy && (
              <CopyButton
                text={value}
                what={label}
                style={tw`-my-0.5 -mr-3.5`}
              />
            )}
          </View>
        ))}
      </Card>
    )
  );
}
