import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../components/ui/Button.jsx';
import DeleteAccountDialog from '../components/account/DeleteAccountDialog.jsx';
import SignOutDialog from '../components/account/SignOutDialog.jsx';
import Text from '../components/ui/Text.jsx';
import { useLook } from '../context/LookContext.jsx';
import { selectAccount } from '../Store/account/session.js';

export default function AccountExits() {
  const { t } = useTranslation('signIn');
  const { tw } = useLook();
  const email = useSelector(selectAccount)?.email;
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <View style={tw`pt-1`}>
      <Text size="xs" color="white" style={tw`text-center`}>
        {t('organization.signedInAs', { email })}
      </Text>
      <View style={tw`-mx-3 flex-row flex-wrap justify-around`}>
        {['signOut', 'deletion'].map(exit => (
          <Button
            key={exit}
            variant="onBrandQuiet"
            label={t(`account:${exit}.action`)}
            onPress={() => setOpen(exit)}
          />
        ))}
      </View>
      <SignOutDialog visible={open === 'signOut'} onClose={close} />
      <DeleteAccountDialog visible={open === 'deletion'} onClose={close} />
    </View>
  );
}
