import ChoiceMark from './ChoiceMark.jsx';

// The props that make a <RecordRow> a tick box.
export const tickBox = (ticked, onPress) => ({
  role: 'checkbox',
  'aria-checked': ticked,
  leading: <ChoiceMark tickBox chosen={ticked} />,
  chevron: false,
  onPress,
});
