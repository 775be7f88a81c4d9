import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useLook } from '../../context/LookContext.jsx';
import Button from './Button.jsx';
import ErrorNotice from './ErrorNotice.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

function Reason({ text, onPress }) {
  const { tw, colors } = useLook();
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={tw`-mb-2 -mt-3 min-h-12 flex-row items-center justify-center gap-1`}
    >
      <Text weight="semibold" color="link" style={tw`shrink text-center`}>
        {text}
      </Text>
      <ChevronRight size={16} color={colors.link} />
    </Touchable>
  ) : (
    <Text size="xs" color="muted" style={tw`text-center`}>
      {text}
    </Text>
  );
}

// A form's Save, under its last failure. `action` comes from useAction.
// `waitsFor` says which answer it needs first, and `onShowQuestion` brings that question into view.
export default function SaveButton({
  action,
  waitsFor,
  onShowQuestion,
  ...props
}) {
  const { t } = useTranslation();
  return (
    <>
      {waitsFor && !action.busy ? (
        <Reason text={waitsFor} onPress={onShowQuestion} />
      ) : null}
      <ErrorNotice error={action.error} />
      <Button
        label={t('save')}
        busy={action.busy}
        disabled={Boolean(waitsFor)}
        onPress={action.run}
        {...props}
      />
    </>
  );
}
