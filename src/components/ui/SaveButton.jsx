import { useTranslation } from 'react-i18next';
import { useLook } from '../../context/LookContext.jsx';
import Button from './Button.jsx';
import ErrorNotice from './ErrorNotice.jsx';
import Text from './Text.jsx';

// A form's Save, under its last failure. `action` comes from useAction.
// `waitsFor` says which answer it needs first.
export default function SaveButton({ action, waitsFor, ...props }) {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <>
      {waitsFor && !action.busy ? (
        <Text size="xs" color="muted" style={tw`text-center`}>
          {waitsFor}
        </Text>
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
