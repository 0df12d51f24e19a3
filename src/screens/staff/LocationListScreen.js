import { useTranslation } from 'react-i18next';
import { useLocationsQuery } from '../../api/services/clinic';
import { PagedList, Screen, StackHeader } from '../../components/layout';
import LocationCard from '../../components/locations/LocationCard';
import { Button } from '../../components/ui';

const LocationListScreen = ({ navigation }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'locations' });
  const query = useLocationsQuery();
  const openEditor = location =>
    navigation.navigate('EditLocation', { location });

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('title')} />}
      footer={<Button label={t('add')} icon="plus" onPress={openEditor} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <LocationCard location={item} onPress={() => openEditor(item)} />
        )}
        emptyMessage={{
          icon: 'map-marker-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default LocationListScreen;
