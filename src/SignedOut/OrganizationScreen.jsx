import Building from 'lucide-react-native/icons/building';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { readOrganizationName } from '../../rules/accounts/fields.js';
import { readInviteCode } from '../../rules/accounts/joinCodes.js';
import { createOrganization, joinOrganization } from '../Store/session.js';
import AccountExits from './AccountExits.jsx';
import OneFieldForm from './OneFieldForm.jsx';
import WelcomePage from './WelcomePage.jsx';

export default function OrganizationScreen() {
  const { t } = useTranslation('signIn');
  const dispatch = useDispatch();
  return (
    <WelcomePage
      compact
      title={t('organization.title')}
      lead={t('organization.lead')}
    >
      <OneFieldForm
        rule={readOrganizationName}
        onSubmit={name => dispatch(createOrganization(name))}
        submitLabel={t('organization.create')}
        icon={Building}
        label={t('organization.name')}
        placeholder={t('organization.namePlaceholder')}
        autoCapitalize="words"
      />
      <OneFieldForm
        rule={readInviteCode}
        onSubmit={code => dispatch(joinOrganization(code))}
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
