import type { LucideIcon } from 'lucide-react-native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Goal from 'lucide-react-native/icons/goal';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { StatEventType } from '../../domain/game/events';

export const EVENT_ICONS: Record<StatEventType, LucideIcon> = {
  goal: Goal,
  shotOnNet: Crosshair,
  shotMiss: CircleSlash,
  passComplete: Route,
  passAttempt: RouteOff,
};
