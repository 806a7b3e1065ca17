import Svg, { G, Path, Rect } from 'react-native-svg';
import { lightPalette } from '../Theme/palettes';

const Logo = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
    <Rect width={64} height={64} rx={16} fill={lightPalette.surface} />
    <G fill="none" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M12 27l8 18 9-14" stroke={lightPalette.primary} />
      <Path d="M29 31l8 14 15-27" stroke={lightPalette.accent} />
    </G>
  </Svg>
);

export default Logo;
