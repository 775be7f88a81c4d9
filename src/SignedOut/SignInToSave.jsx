import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/ui/Button.jsx';
import ErrorNotice from '../components/ui/ErrorNotice.jsx';
import { useLook } from '../context/LookContext.jsx';
import { useAction } from '../hooks/useAction.js';
import { keepTests } from '../Store/account/keptTests.js';

// A footer. Children are buttons that share its row.
export default function SignInToSave({ scan, children }) {
  const { t } = useTranslation('firstSteps');
  const { tw } = useLook();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const keep = useAction(async () => {
    await dispatch(keepTests([{ ...scan, keptMs: Date.now() }]));
    navigation.popToTop();
  });
  return (
    <>
      <ErrorNotice error={keep.error} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {children}
        <Button
          label={t('trial.signIn')}
          busy={keep.busy}
          onPress={keep.run}
          style={tw`shrink grow`}
        />
      </View>
    </>
  );
}
