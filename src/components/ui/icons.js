import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import Caravan from 'lucide-react-native/icons/caravan';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Eye from 'lucide-react-native/icons/eye';
import Forklift from 'lucide-react-native/icons/forklift';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Server from 'lucide-react-native/icons/server';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';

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

export const STATUS_ICONS = {
  good: CircleCheck,
  bad_cell: OctagonX,
  replace: TriangleAlert,
  check_setting: ToggleLeft,
  charge_retest: BatteryCharging,
  charging_high: ArrowUp,
  charging_low: ArrowDown,
  starting_low: ArrowDown,
  watch: Eye,
  untested: CircleDashed,
  overdue: CalendarClock,
};

export const LIST_ICONS = {
  replace: TriangleAlert,
  retest: BatteryCharging,
  check: Wrench,
  due: CalendarClock,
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
