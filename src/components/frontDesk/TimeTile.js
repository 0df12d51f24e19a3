import useClinicTime from '../../hooks/useClinicTime';
import {
  FIXED_SHAPE_MAX_FONT_SCALE,
  createThemedStyles,
  radii,
  sizes,
} from '../../theme';
import { Column, ThemedText } from '../ui';

const TEXT_PROPS = {
  tone: 'accent',
  align: 'center',
  maxFontSizeMultiplier: FIXED_SHAPE_MAX_FONT_SCALE,
};

/** The clinic's time at `instant`. */
const TimeTile = ({ instant }) => {
  const styles = useStyles();
  const { formatInstant, getZoneLabel } = useClinicTime();
  const zoneLabel = getZoneLabel(instant);

  return (
    <Column justify="center" style={styles.tile}>
      <ThemedText variant="heading" {...TEXT_PROPS}>
        {formatInstant(instant, 'hourAndMinute')}
      </ThemedText>
      <ThemedText variant="chip" {...TEXT_PROPS}>
        {formatInstant(instant, 'dayPeriod')}
      </ThemedText>
      {Boolean(zoneLabel) && (
        <ThemedText variant="caption" {...TEXT_PROPS}>
          {zoneLabel}
        </ThemedText>
      )}
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: {
    minWidth: sizes.dateTileWidth,
    minHeight: sizes.dateTileHeight,
    borderRadius: radii.control,
    backgroundColor: colors.accentBackground,
  },
}));

export default TimeTile;
