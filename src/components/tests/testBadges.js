import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { isSample } from '../../../rules/samples.js';
import { syncBadge } from '../backup/syncBadge.js';

// The pills of a row that stands for these tests.
export function testBadges(t, tests) {
  const inState = state => tests.find(({ syncState }) => syncState === state);
  const waiting = inState('failed') ?? inState('local');
  const count = tests.filter(({ newBattery }) => newBattery).length;
  return [
    waiting && syncBadge(t, waiting),
    isSample(tests[0]) && { label: t('battery:sample'), icon: FlaskConical },
    count > 0 && { label: t('rows:newBatteries', { count }), icon: Sparkles },
  ];
}
