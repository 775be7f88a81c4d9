import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsHistoryRead } from '../../Store/readiness.js';
import Screen from '../ui/Screen.jsx';
import { useHeader } from '../ui/useHeader.jsx';
import UntilReady from './UntilReady.jsx';

// These need only the newest tests. Any other screen could miss a duplicate or report on part of a history.
const OPEN_AT_ONCE = ['Tabs', 'Home'];

function Waiting() {
  const { t } = useTranslation();
  useHeader({ title: t('loading') });
  return (
    <Screen>
      <UntilReady after="reading" />
    </Screen>
  );
}

function WholeHistory({ children }) {
  return useSelector(selectIsHistoryRead) ? children : <Waiting />;
}

// A navigator's `screenLayout`, which holds its screens back until every test is read.
export const withWholeHistory = ({ route, children }) =>
  OPEN_AT_ONCE.includes(route.name) ? (
    children
  ) : (
    <WholeHistory>{children}</WholeHistory>
  );
