import { useServerData } from '../../hooks/useServerData.js';
import { loadLeftBehind } from '../../Store/account/leftBehind.js';

export function useLeftBehind() {
  const { data = [], reload } = useServerData(loadLeftBehind);
  return { leftBehind: data, reload };
}
