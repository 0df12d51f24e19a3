import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Icon } from '../ui';
import ScanLine from './ScanLine';

const FRAME_FRACTION = 0.75;
const CORNERS_PATH =
  'M1 24V11A10 10 0 0 1 11 1H24M76 1H89A10 10 0 0 1 99 11V24' +
  'M99 76V89A10 10 0 0 1 89 99H76M24 99H11A10 10 0 0 1 1 89V76';

/** Covers its parent with the square that shows where to hold a code. */
const ScanFrame = ({ isAnimated }) => {
  const { colors } = useTheme();
  const [size, setSize] = useState(0);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize(Math.round(Math.min(layout.width, layout.height) * FRAME_FRACTION));

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.overlay}>
      {size > 0 && (
        <>
          <View style={styles.sampleCode}>
            <Icon name="qrcode" size={size * 0.6} color="textDefault" />
          </View>
          <Svg width={size} height={size} viewBox="0 0 100 100">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={colors.actionFill}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
          <ScanLine length={size * 0.82} isAnimated={isAnimated} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sampleCode: { position: 'absolute', opacity: 0.1 },
});

export default ScanFrame;
