import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnfinishedRound } from '../../Store/rounds/rounds.js';
import { useIsStale } from './useIsStale.js';

// Testing an asset: the camera for one battery, else a round. `resumes` if it carries on with an unfinished one.
export function useTestAction({ id: assetId, batteryCount }) {
  const navigation = useNavigation();
  const round = useSelector(state => selectUnfinishedRound(state, assetId));
  const resumes = !useIsStale(round) && Boolean(round);
  const route = resumes || batteryCount > 1 ? 'Round' : 'Capture';
  return { resumes, start: () => navigation.navigate(route, { assetId }) };
}
