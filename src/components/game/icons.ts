import type { LucideIcon } from 'lucide-react-native';
import Basketball from 'lucide-react-native/icons/basketball';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Flag from 'lucide-react-native/icons/flag';
import Football from 'lucide-react-native/icons/football';
import FootballHelmet from 'lucide-react-native/icons/football-helmet';
import Goal from 'lucide-react-native/icons/goal';
import HockeyStick from 'lucide-react-native/icons/hockey-stick';
import IceHockey from 'lucide-react-native/icons/ice-hockey';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import RugbyBall from 'lucide-react-native/icons/rugby-ball';
import Shield from 'lucide-react-native/icons/shield';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Waves from 'lucide-react-native/icons/waves';
import Zap from 'lucide-react-native/icons/zap';
import type { IconName } from '../../domain/sports/scoringSystem';

export const ICONS: Record<IconName, LucideIcon> = {
  goal: Goal,
  target: Crosshair,
  miss: CircleSlash,
  lostPass: RouteOff,
  point: CirclePlus,
  flag: Flag,
  bolt: Zap,
  shield: Shield,
  tally: Tally5,
  yellowCard: RectangleVertical,
  redCard: RectangleVertical,
  greenCard: RectangleVertical,
  blackCard: RectangleVertical,
  soccerBall: Football,
  basketball: Basketball,
  volleyball: Volleyball,
  rugbyBall: RugbyBall,
  football: FootballHelmet,
  iceHockey: IceHockey,
  stick: HockeyStick,
  disc: Disc3,
  water: Waves,
  ball: Volleyball,
  pass: Route,
};

/** A referee's card is drawn filled, in its own color in both themes. */
export const CARD_COLORS: Partial<Record<IconName, string>> = {
  yellowCard: '#F2BE0C',
  redCard: '#E5303F',
  greenCard: '#1FA85A',
  blackCard: '#4A5266',
};
