import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAction } from '../../../hooks/useAction.js';
import { followUp } from '../../../Store/rounds/roundEdits.js';

// `run(positions)` opens the camera for those batteries.
export function useFollowUp({ id: assetId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useAction(async positions => {
    await dispatch(followUp(assetId, positions));
    navigation.navigate('Round', { assetId, started: true });
  });
}
