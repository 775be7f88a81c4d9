import { useTranslation } from 'react-i18next';
import Button from './Button.jsx';
import ErrorNotice from './ErrorNotice.jsx';

// A form's Save, under its last failure. `action` comes from useAction.
export default function SaveButton({ action, ...props }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button
        label={t('save')}
        busy={action.busy}
        onPress={action.run}
        {...props}
      />
    </>
  );
}
