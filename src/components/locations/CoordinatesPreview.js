import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useExternalLinks from '../../hooks/useExternalLinks';
import { radii } from '../../theme';
import { parseCoordinates } from '../../utils/coordinates';
import { findMapTiles } from '../../utils/mapTiles';
import StaticMap from '../directions/StaticMap';
import { Button, Notice, ThemedText } from '../ui';

/** Shows how the field `coordinates` of `form` was read, and whether this build has that map. */
const CoordinatesPreview = ({ form }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'map' });
  const { openMaps } = useExternalLinks();
  const [name, coordinatesText] = useWatch({
    control: form.control,
    name: ['name', 'coordinates'],
  });
  const { coordinates } = parseCoordinates(coordinatesText);
  if (!coordinates) {
    return null;
  }
  const map = findMapTiles(coordinates);

  return (
    <>
      <ThemedText variant="small" color="textSubtle">
        {t('position', {
          latitude: coordinates.lat,
          longitude: coordinates.lng,
        })}
      </ThemedText>
      {map ? (
        <>
          <View style={styles.map}>
            <StaticMap map={map} locationName={name} />
          </View>
          <Notice
            tone="success"
            icon="map-check"
            title={t('included')}
            message={t('includedHint')}
          />
        </>
      ) : (
        <Notice
          tone="neutral"
          icon="map-outline"
          title={t('missing')}
          message={t('missingHint')}
        />
      )}
      <Button
        label={t('check')}
        icon="open-in-new"
        variant="tonal"
        size="compact"
        onPress={() => openMaps({ ...coordinates, name })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radii.control, overflow: 'hidden' },
});

export default CoordinatesPreview;
