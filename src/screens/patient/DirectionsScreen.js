import { useTranslation } from 'react-i18next';
import AddressCard from '../../components/directions/AddressCard';
import LocationButtons from '../../components/directions/LocationButtons';
import LocationPanel from '../../components/directions/LocationPanel';
import StaticMap from '../../components/directions/StaticMap';
import { Screen, StackHeader } from '../../components/layout';
import { ThemedText } from '../../components/ui';
import { findMapTiles } from '../../utils/mapTiles';

const DirectionsScreen = ({ route }) => {
  const { t } = useTranslation('directions');
  const { location } = route.params;
  const map = findMapTiles(location);
  const header = <StackHeader title={t('title')} />;

  return map ? (
    <Screen header={header} offlineNotice={false} isScrollable={false}>
      <StaticMap map={map} locationName={location.name} />
      <LocationPanel location={location} />
    </Screen>
  ) : (
    <Screen
      header={header}
      offlineNotice={false}
      footer={<LocationButtons location={location} />}
    >
      <AddressCard location={location} />
      <ThemedText variant="small" color="textSubtle" align="center">
        {t('mapsHint')}
      </ThemedText>
    </Screen>
  );
};

export default DirectionsScreen;
