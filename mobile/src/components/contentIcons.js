import BatteryLow from 'lucide-react-native/icons/battery-low';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Compass from 'lucide-react-native/icons/compass';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Repeat from 'lucide-react-native/icons/repeat';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

const CONTENT_ICONS = {
  'battery-low': BatteryLow,
  'book-open': BookOpen,
  brain: Brain,
  clock: Clock,
  cloud: Cloud,
  'cloud-rain': CloudRain,
  compass: Compass,
  'door-open': DoorOpen,
  eye: Eye,
  flame: Flame,
  'graduation-cap': GraduationCap,
  heart: Heart,
  house: House,
  lightbulb: Lightbulb,
  'list-checks': ListChecks,
  'messages-square': MessagesSquare,
  mic: Mic,
  moon: Moon,
  mountain: Mountain,
  repeat: Repeat,
  shield: Shield,
  smartphone: Smartphone,
  sun: Sun,
  'user-round': UserRound,
  users: Users,
  wind: Wind,
  zap: Zap,
};

/** A bundle can be newer than the app, so an unknown `iconName` gets a neutral icon. */
export function getContentIcon(iconName) {
  return CONTENT_ICONS[iconName] ?? Lightbulb;
}
