import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.jsx';
import DeleteAccountDialog from '../../components/account/DeleteAccountDialog.jsx';
import LeftBehindNotices from '../../components/account/LeftBehindNotices.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Rows from '../../components/ui/Rows.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import SignOutDialog from '../../components/account/SignOutDialog.jsx';
import Text from '../../components/ui/Text.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import BackupCard from './BackupCard.jsx';
import DigestRow from './DigestRow.jsx';
import LocationRow from './LocationRow.jsx';
import MembershipRows from './MembershipRows.jsx';
import ProfileCard from './ProfileCard.jsx';
import TestIntervalRow from './TestIntervalRow.jsx';
import ThemeChoice from './ThemeChoice.jsx';

function Section({ title, children }) {
  return (
    <>
      <SectionTitle spaced>{title}</SectionTitle>
      <Rows>{children}</Rows>
    </>
  );
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { tw } = useLook();
  const { version } = useDevice().about;
  const admin = useIsAdmin();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  useHeader({ title: t('common:tabs.settings') });

  return (
    <Screen>
      <ProfileCard />
      <BackupCard />
      <LeftBehindNotices />

      <Section title={t('settings.organization')}>
        {admin && (
          <MenuRow
            icon={Users}
            title={t('team:title')}
            subtitle={t('settings.teamHint')}
            onPress={() => navigation.navigate('Team')}
          />
        )}
        <MenuRow
          icon={FileText}
          title={t('settings.reportHeader')}
          subtitle={t('settings.reportHeaderHint')}
          onPress={() => navigation.navigate('ReportHeader')}
        />
        <TestIntervalRow />
        <MenuRow
          icon={Undo2}
          title={t('deleted:title')}
          subtitle={t('deleted:settingsHint')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Section>

      <Section title={t('settings.testing')}>
        <LocationRow />
        <MenuRow
          icon={QrCode}
          title={t('capture:samples.title')}
          subtitle={t('settings.samplesHint')}
          onPress={() => navigation.navigate('SampleCodes')}
        />
      </Section>

      <Section title={t('theme.title')}>
        <ThemeChoice />
      </Section>

      <Section title={t('settings.account')}>
        <DigestRow />
        <MenuRow
          icon={KeyRound}
          title={t('passkeys.title')}
          subtitle={t('settings.passkeysHint')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <MembershipRows />
        <MenuRow
          icon={Trash}
          tone="bad"
          title={t('deletion.action')}
          subtitle={t('settings.deletionHint')}
          onPress={() => setDialog('delete')}
        />
      </Section>

      <Button
        variant="dangerOutline"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setDialog('signOut')}
        style={tw`mt-2`}
      />
      <Text size="xs" color="muted" style={tw`text-center`}>
        {t('settings.version', { version })}
      </Text>

      <SignOutDialog visible={dialog === 'signOut'} onClose={closeDialog} />
      <DeleteAccountDialog
        visible={dialog === 'delete'}
        onOpenTeam={() => navigation.navigate('Team')}
        onClose={closeDialog}
      />
    </Screen>
  );
}
