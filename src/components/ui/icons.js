import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Car from 'lucide-react-native/icons/car';
import Caravan from 'lucide-react-native/icons/caravan';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Forklift from 'lucide-react-native/icons/forklift';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';

export const VERDICT_ICONS = {
  good: CircleCheck,
  ok: CircleCheck,
  charge_retest: BatteryCharging,
  low: ArrowDown,
  high: ArrowUp,
  replace: TriangleAlert,
  bad_cell: OctagonX,
  not_tested: CircleMinus,
};

export const TONE_ICONS = {
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleAlert,
  info: Info,
  neutral: Info,
};

const KIND_ICONS = {
  car: Car,
  heavy_duty: Truck,
  marine: Sailboat,
  rv: Caravan,
  equipment: Forklift,
  ev: PlugZap,
  ups: Server,
  telecom: RadioTower,
};

export function kindIcon(kind) {
  return KIND_ICONS[kind] ?? Battery;
}
