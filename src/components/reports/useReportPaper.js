import { useSelector } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.jsx';
import { paperFor } from '../../report/paper.js';
import { selectPreferences } from '../../Store/preferences.js';

export function useReportPaper() {
  const { locale } = useDevice().about;
  return (
    useSelector(state => selectPreferences(state).paper) ?? paperFor(locale)
  );
}
