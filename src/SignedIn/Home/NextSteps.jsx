import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Rows from '../../components/ui/Rows.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import {
  hideNextSteps,
  selectStepsToDo,
} from '../../Store/account/firstSteps.js';

const STEPS = [
  { name: 'header', icon: FileText, forAdmins: true, to: ['ReportHeader'] },
  { name: 'import', icon: FileUp, to: ['ImportAssets'] },
  {
    name: 'invite',
    icon: UserPlus,
    forAdmins: true,
    to: ['SettingsTab', { screen: 'Team', initial: false }],
  },
];

export default function NextSteps() {
  const { t } = useTranslation('firstSteps');
  const { tw } = useLook();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isAdmin = useIsAdmin();
  const toDo = useSelector(selectStepsToDo, shallowEqual);
  const hide = useAction(() => dispatch(hideNextSteps()));
  const steps = STEPS.filter(
    ({ name, forAdmins }) => toDo?.[name] && (isAdmin || !forAdmins),
  );

  if (steps.length === 0) {
    return null;
  }
  return (
    <View style={tw`pt-2`}>
      <View style={tw`flex-row items-center`}>
        <SectionTitle style={tw`flex-1`}>{t('next.title')}</SectionTitle>
        <IconButton
          icon={X}
          color="muted"
          label={t('next.hide')}
          onPress={hide.run}
        />
      </View>
      <ErrorNotice error={hide.error} />
      <Rows>
        {steps.map(({ name, icon, to }) => (
          <MenuRow
            key={name}
            icon={icon}
            title={t(`next.${name}.title`)}
            subtitle={t(`next.${name}.hint`)}
            onPress={() => navigation.navigate(...to)}
          />
        ))}
      </Rows>
    </View>
  );
}
