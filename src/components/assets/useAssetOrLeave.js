import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useToast } from '../../context/ToastContext.jsx';
import { selectAssetById } from '../../Store/assets.js';

// The asset that a screen is about. Once it is deleted or no longer shared, the screen closes and says why.
export function useAssetOrLeave(assetId) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const toast = useToast();
  const asset = useSelector(state => selectAssetById(state, assetId));
  const [{ name, sharedBy }] = useState(asset ?? {});
  const mustLeave = useIsFocused() && !asset;

  useEffect(() => {
    if (mustLeave) {
      const message = t(sharedBy ? 'gone.shared' : 'gone.own', { name });
      toast({ message, tone: 'info' });
      navigation.goBack();
    }
  }, [mustLeave, name, sharedBy, navigation, t, toast]);

  return asset;
}
