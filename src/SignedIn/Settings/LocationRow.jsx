import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useInForeground } from '../../hooks/useInForeground.js';
import {
  selectStampLocation,
  setStampLocation,
} from '../../Store/preferences.js';

export default function LocationRow() {
  const { t } = useTranslation('account');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const { permissions } = useDevice();
  const inForeground = useInForeground();
  const stampLocation = useSelector(selectStampLocation);
  const [permission, setPermission] = useState('granted');

  // The permission can be given or taken away in the phone's settings.
  useEffect(() => {
    if (stampLocation && inForeground) {
      permissions.check('location').then(setPermission);
    }
  }, [permissions, stampLocation, inForeground]);

  const toggle = useAction(async on => {
    if (on) {
      setPermission(await permissions.request('location'));
    }
    await dispatch(setStampLocation(on));
  });
  const refused = stampLocation && permission !== 'granted';

  return (
    <>
      <MenuRow
        icon={MapPin}
        title={t('location.title')}
        subtitle={t('location.hint')}
        value={stampLocation}
        onToggle={toggle.run}
      />
      {refused || toggle.error ? (
        <View style={tw`gap-2 px-4 pb-2 pt-1`}>
          <ErrorNotice error={toggle.error} />
          {refused && (
            <Notice
              role="status"
              title={t('location.refused.title')}
              body={t('location.refused.body')}
              action={{
                label: t('location.refused.action'),
                onPress: permissions.openSettings,
              }}
            />
          )}
        </View>
      ) : null}
    </>
  );
}
