import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { GROUP_FIELDS } from '../../../rules/records/checks.js';
import { intervalDaysOf } from '../../../rules/standing.js';
import { useAudience } from '../../components/connections/useAudience.js';
import IntervalField from '../../components/groups/IntervalField.jsx';
import { useGroupNameRule } from '../../components/groups/useGroupNameRule.js';
import DiscardDialog from '../../components/ui/DiscardDialog.jsx';
import FormField from '../../components/ui/FormField.jsx';
import Notice from '../../components/ui/Notice.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useLeaveGuard } from '../../components/ui/useLeaveGuard.js';
import { useAction } from '../../hooks/useAction.js';
import { saveGroup } from '../../Store/edits/groupEdits.js';
import { selectGroupById } from '../../Store/groups.js';
import { selectOrganization } from '../../Store/account/session.js';
import DeleteGroup from './DeleteGroup.jsx';

export default function EditGroupScreen({ navigation, route }) {
  const { t } = useTranslation('groups');
  const dispatch = useDispatch();
  const organization = useSelector(selectOrganization);
  const group = useSelector(state =>
    selectGroupById(state, route.params?.groupId),
  );
  const [opened] = useState(group);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: opened?.name ?? '',
      email: opened?.email ?? '',
      testIntervalDays: String(opened?.testIntervalDays ?? ''),
    },
  });
  const { isDirty, dirtyFields } = formState;
  const readName = useGroupNameRule(group);
  const audience = useAudience();
  const isClosed = audience.isClosed(group?.id);
  const guard = useLeaveGuard(isDirty);
  useHeader({ title: t(opened ? 'form.editTitle' : 'form.addTitle') });

  function leave() {
    guard.release();
    navigation.goBack();
  }

  // An edit saves only what was changed, so a teammate's change to another field survives it.
  const save = useAction(
    handleSubmit(async values => {
      const changes = Object.fromEntries(
        Object.entries(values).filter(([name]) => dirtyFields[name]),
      );
      await dispatch(saveGroup(group ? { id: group.id, ...changes } : values));
      leave();
    }),
  );

  return (
    <Screen footer={<SaveButton action={save} />}>
      {opened && !group && (
        <Notice title={t('form.gone')} body={t('form.goneBody')} />
      )}
      {audience.isShared(group?.id) && (
        <Notice
          tone="info"
          icon={Eye}
          title={audience.text(group.id)}
          body={t(isClosed ? 'sharing:adminRenames' : 'sharing:groupIsSeen')}
        />
      )}
      <FormField
        control={control}
        name="name"
        rule={readName}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        readOnly={isClosed}
        autoFocus={!opened}
      />
      <FormField
        control={control}
        name="email"
        rule={GROUP_FIELDS.email}
        label={t('form.email')}
        hint={t('form.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <IntervalField
        control={control}
        name="testIntervalDays"
        rule={GROUP_FIELDS.testIntervalDays}
        inheritedDays={intervalDaysOf(null, null, organization)}
      />
      {opened && !isClosed && <DeleteGroup group={opened} onDeleted={leave} />}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
