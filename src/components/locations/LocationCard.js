import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../utils/address';
import { findMapTiles } from '../../utils/mapTiles';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Chip, IconTile, SummaryCard } from '../ui';

const LocationCard = ({ location, onPress }) => {
  const { t } = useTranslation('clinic');

  return (
    <SummaryCard
      leading={
        <IconTile
          icon="map-marker-outline"
          tone={location.active ? 'accent' : 'neutral'}
        />
      }
      title={location.name}
      details={[formatAddress(location), formatPhoneNumber(location.phone)]}
      chips={
        <>
          {!location.active && (
            <Chip icon="pause-circle" tone="warning" label={t('inactive')} />
          )}
          {findMapTiles(location) ? (
            <Chip icon="map-check" tone="success" label={t('map.included')} />
          ) : (
            <Chip icon="map-outline" tone="neutral" label={t('map.missing')} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
};

export default LocationCard;
