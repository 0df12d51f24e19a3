import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { getPathBounds } from '../../utils/signaturePath';

const STROKE_WIDTH = 2;
/** In path units. It keeps the outermost strokes from being clipped. */
const VIEW_BOX_MARGIN = 6;

/** Draws `svgPath` black on white, scaled to fit `height` and the parent's width. */
const SignatureImage = ({ svgPath, height = 72 }) => {
  const { t } = useTranslation('precheckin');
  const { colors } = useTheme();
  const styles = useStyles();
  const bounds = getPathBounds(svgPath);
  const viewBox = [
    bounds.left - VIEW_BOX_MARGIN,
    bounds.top - VIEW_BOX_MARGIN,
    bounds.width + 2 * VIEW_BOX_MARGIN,
    bounds.height + 2 * VIEW_BOX_MARGIN,
  ].join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.imageLabel')}
      style={[styles.frame, { height }]}
    >
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path
          d={svgPath}
          fill="none"
          stroke={colors.barcodeForeground}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignSelf: 'stretch',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.barcodeBackground,
  },
}));

export default SignatureImage;
