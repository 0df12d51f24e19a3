import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A pin whose tip is at the centre of its box, so centring the box marks the point. */
const MapMarker = () => {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={56} height={128} viewBox="-28 -64 56 128">
      <Circle r={22} fill={colors.brandDecoration} opacity={0.4} />
      <Path
        d="M0 0C-6 -8 -24 -22 -24 -38A24 24 0 0 1 24 -38C24 -22 6 -8 0 0Z"
        fill={colors.actionFill}
        stroke={colors.cardBackground}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M0 -47V-29M-9 -38H9"
        stroke={colors.textOnAction}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
};

export default MapMarker;
