import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  FIXED_SHAPE_MAX_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { layOutTiles } from '../../utils/mapTiles';
import { ThemedText } from '../ui';
import MapMarker from './MapMarker';

/** Shows `map`, a result of findMapTiles, with a marker at the centre. */
const StaticMap = ({ map, locationName }) => {
  const { t } = useTranslation('directions');
  const styles = useStyles();
  const theme = useTheme();
  const [viewport, setViewport] = useState(null);
  const tiles = viewport ? layOutTiles(map, viewport) : [];

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('mapLabel', { name: locationName })}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {tiles.map(({ id, sources, frame }) => (
          <Image
            key={id}
            source={sources[theme.name]}
            style={[styles.tile, frame]}
          />
        ))}
        <View>
          <MapMarker />
        </View>
      </View>
      <View style={styles.attribution}>
        <ThemedText
          variant="caption"
          weight="regular"
          color="textSubtle"
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {t('attribution')}
        </ThemedText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  // The map continues under the rounded corners of the panel below it.
  container: { flex: 1, minHeight: 180, marginBottom: -radii.hero },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fieldBackground,
  },
  tile: { position: 'absolute' },
  attribution: {
    position: 'absolute',
    right: spacing.md,
    bottom: radii.hero + spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.cardBackground,
  },
}));

export default StaticMap;
