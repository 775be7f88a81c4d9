import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import ChoiceMark from './ChoiceMark.jsx';
import RecordRow from './RecordRow.jsx';

// One choice among [{value, title, detail?, more?}], as rows with dividers. `more` shows under the chosen one.
export default function ChoiceList({ label, options, value, onChange }) {
  const { tw } = useLook();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <View
            key={String(option.value)}
            style={index > 0 && tw`border-t border-line`}
          >
            <RecordRow
              role="radio"
              aria-checked={chosen}
              leading={<ChoiceMark chosen={chosen} />}
              title={option.title}
              detail={option.detail}
              chevron={false}
              onPress={() => onChange(option.value)}
            />
            {chosen && option.more ? (
              <View style={tw`gap-3 pb-3 pl-12 pr-3.5`}>{option.more}</View>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
