import Building from 'lucide-react-native/icons/building';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  readDisplayName,
  readOrganizationName,
} from '../../rules/accounts/fields.js';
import { readInviteCode } from '../../rules/accounts/joinCodes.js';
import LeftBehindNotices from '../components/account/LeftBehindNotices.jsx';
import FormField from '../components/ui/FormField.jsx';
import {
  createOrganization,
  joinOrganization,
} from '../Store/account/membership.js';
import AccountExits from './AccountExits.jsx';
import OneFieldForm from './OneFieldForm.jsx';
import WelcomePage from './WelcomePage.jsx';

export default function OrganizationScreen() {
  const { t } = useTranslation('signIn');
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { person: '' } });
  const enterWith = thunk => value =>
    handleSubmit(({ person }) =>
      dispatch(thunk(value, readDisplayName(person).value)),
    )();
  return (
    <WelcomePage
      compact
      title={t('organization.title')}
      lead={t('organization.lead')}
    >
      <LeftBehindNotices />
      <FormField
        control={control}
        name="person"
        rule={readDisplayName}
        skin="brand"
        icon={User}
        label={t('organization.yourName')}
        placeholder={t('organization.yourNamePlaceholder')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <OneFieldForm
        rule={readOrganizationName}
        onSubmit={enterWith(createOrganization)}
        submitLabel={t('organization.create')}
        icon={Building}
        label={t('organization.name')}
        placeholder={t('organization.namePlaceholder')}
        autoCapitalize="words"
      />
      <OneFieldForm
        rule={readInviteCode}
        onSubmit={enterWith(joinOrganization)}
        submitLabel={t('organization.join')}
        variant="onBrandOutline"
        icon={Ticket}
        label={t('organization.invite')}
        placeholder={t('organization.invitePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <AccountExits />
    </WelcomePage>
  );
}
