import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  readContactLine,
  readDisplayName,
  readOrganizationName,
} from '../../../rules/accounts/fields.js';
import Chips from '../../components/ui/Chips.jsx';
import DiscardDialog from '../../components/ui/DiscardDialog.jsx';
import FormField from '../../components/ui/FormField.jsx';
import Notice from '../../components/ui/Notice.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import { useLeaveGuard } from '../../components/ui/useLeaveGuard.js';
import { PAPER_POINTS } from '../../report/paper.js';
import HeaderPreview from './HeaderPreview.jsx';
import LogoField from './LogoField.jsx';
import { useHeaderForm } from './useHeaderForm.js';

function OrganizationFields({ control, logo }) {
  const { t } = useTranslation('report');
  const mayEdit = useIsAdmin();
  if (!mayEdit) {
    return <Notice tone="neutral" title={t('header.adminsOnly')} />;
  }
  return (
    <>
      <LogoField logo={logo} />
      <FormField
        control={control}
        name="name"
        rule={readOrganizationName}
        label={t('header.organizationName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="contactLine"
        rule={readContactLine}
        label={t('header.contactLine')}
        hint={t('header.contactHint')}
        autoCorrect={false}
      />
    </>
  );
}

function PaperChoice({ control }) {
  const { t } = useTranslation('report');
  const { tw } = useLook();
  const { field } = useController({ control, name: 'paper' });
  const options = Object.keys(PAPER_POINTS).map(value => ({
    value,
    label: t(`header.papers.${value}`),
  }));
  return (
    <View style={tw`gap-1.5`}>
      <Text weight="semibold">{t('header.paper')}</Text>
      <Chips
        label={t('header.paper')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <Text size="xs" color="muted">
        {t('header.paperHint')}
      </Text>
    </View>
  );
}

export default function ReportHeaderScreen({ navigation }) {
  const { t } = useTranslation('report');
  const toast = useToast();
  const { control, logo, handleSubmit, isDirty, savedParts, saveChanges } =
    useHeaderForm();
  const guard = useLeaveGuard(isDirty);
  const save = useAction(async values => {
    await saveChanges(values);
    toast({ message: t('header.saved') });
    guard.release();
    navigation.goBack();
  });
  useHeader({ title: t('header.title') });

  const parts = savedParts.map(part => t(`header.parts.${part}`)).join(', ');
  const partlySaved = parts ? t('header.partlySaved', { parts }) : null;
  const footer = (
    <>
      {save.error && partlySaved && (
        <Notice tone="neutral" title={partlySaved} />
      )}
      <SaveButton action={save} onPress={handleSubmit(save.run)} />
    </>
  );
  return (
    <Screen footer={footer}>
      <HeaderPreview control={control} logo={logo.address} />
      <OrganizationFields control={control} logo={logo} />
      <FormField
        control={control}
        name="displayName"
        rule={readDisplayName}
        label={t('header.displayName')}
        hint={t('header.displayNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PaperChoice control={control} />
      <DiscardDialog guard={guard} body={partlySaved} />
    </Screen>
  );
}
