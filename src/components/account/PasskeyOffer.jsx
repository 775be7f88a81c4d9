import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useAddPasskey } from './useAddPasskey.js';
import { selectHasMadeTest } from '../../Store/account/firstSteps.js';
import {
  endPasskeyOffer,
  selectPasskeyOfferEnded,
} from '../../Store/account/passkeys.js';
import { selectSyncStatus } from '../../Store/syncStatus.js';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import Notice from '../ui/Notice.jsx';

const selectDue = state =>
  selectSyncStatus(state).online &&
  !selectPasskeyOfferEnded(state) &&
  selectHasMadeTest(state);

// Shown after a sign-in by code and a first test, until it is taken or dismissed.
export default function PasskeyOffer() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { passkeys } = useDevice();
  const due = useSelector(selectDue);
  const add = useAddPasskey();
  const dismiss = useAction(() => dispatch(endPasskeyOffer()));

  if (!due || !passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      <Notice
        tone="info"
        icon={KeyRound}
        title={t('passkeys.offer.title')}
        action={{
          label: t('passkeys.offer.action'),
          busy: add.busy,
          onPress: add.run,
        }}
        onDismiss={dismiss.run}
      />
      <ErrorNotice error={add.error ?? dismiss.error} />
    </>
  );
}
