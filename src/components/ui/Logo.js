import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { lightColors } from '../../theme/colors';

/** The same artwork as assets/logo.svg, in the same colours in both themes. */
const Logo = ({ size }) => (
  <Svg
    style={styles.logo}
    aria-hidden
    width={size}
    height={size}
    viewBox="0 0 96 96"
  >
    <Path
      fill={lightColors.actionFill}
      d="M26 0H70A26 26 0 0 1 96 26V40A8 8 0 0 0 96 56V70A26 26 0 0 1 70 96H26A26 26 0 0 1 0 70V56A8 8 0 0 0 0 40V26A26 26 0 0 1 26 0Z"
    />
    <G fill="none" strokeWidth={9} strokeLinecap="round" strokeLinejoin="round">
      <Path stroke={lightColors.accentLine} d="M23 52L37 66" />
      <Path stroke={lightColors.textOnAction} d="M37 66L72 31M53 30H73V50" />
    </G>
  </Svg>
);

const styles = StyleSheet.create({ logo: { flexShrink: 0 } });

export default Logo;
