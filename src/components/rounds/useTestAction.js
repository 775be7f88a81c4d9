import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow.js';
import { selectRoundToResume } from '../../Store/rounds.js';

// Testing an asset: the camera for one battery, else a round. `resumes` if it carries on with an unfinished one.
export function useTestAction({ id: assetId, batteryCount }) {
  const navigation = useNavigation();
  // For a fresh look on coming back. Its own time is too coarse to agree with the round's.
  useNow();
  const resumes = useSelector(state =>
    Boolean(selectRoundToResume(state, assetId, Date.now())),
  );
  const route = resumes || batteryCount > 1 ? 'Round' : 'Capture';
  return { resumes, start: () => navigation.navigate(route, { assetId }) };
}
