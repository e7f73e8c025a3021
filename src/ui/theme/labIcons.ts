export { default as SoccerBall } from 'lucide-react-native/icons/football';
