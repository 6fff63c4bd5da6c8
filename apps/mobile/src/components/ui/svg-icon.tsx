import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import Delete from "lucide-react-native/icons/delete";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Keyboard from "lucide-react-native/icons/keyboard";
import Languages from "lucide-react-native/icons/languages";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Lock from "lucide-react-native/icons/lock";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Settings from "lucide-react-native/icons/settings";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import type { ReactNode } from "react";

import type { Tone } from "@/constants/tones";
import { useColor } from "@/hooks/use-color";

const ICONS = {
  add: Plus,
  back: ArrowLeft,
  bluetooth: Bluetooth,
  bluetoothOff: BluetoothOff,
  channelOff: Circle,
  channelOn: CircleDot,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  erase: Delete,
  forward: ChevronRight,
  hide: EyeOff,
  info: Info,
  keyboard: Keyboard,
  keypad: KeyRound,
  languages: Languages,
  location: MapPinOff,
  locked: Lock,
  mains: Zap,
  mainsLost: ZapOff,
  minus: Minus,
  pending: Timer,
  preferences: SlidersHorizontal,
  rename: Pencil,
  reset: RotateCcw,
  retry: RefreshCw,
  schedule: CalendarClock,
  settings: Settings,
  show: Eye,
  trash: Trash,
  units: LayoutGrid,
  unknown: CircleQuestionMark,
  warning: TriangleAlert,
  wifi: Wifi,
  wifiOff: WifiOff,
};

export type SvgIconName = keyof typeof ICONS;

type SvgIconProps = { name: SvgIconName; tone?: Tone; size?: number };

/** Decoration: the words beside it, or its button's label, say the same. */
export function SvgIcon({ name, tone = "ink", size = 18 }: SvgIconProps): ReactNode {
  const LucideIcon = ICONS[name];
  return <LucideIcon aria-hidden color={useColor(tone)} size={size} style={{ flexShrink: 0 }} />;
}
