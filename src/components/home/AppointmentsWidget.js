import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import useExternalLinks from '../../hooks/useExternalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Card, EqualColumns, ShortcutTile } from '../ui';
import AppointmentsSummary from './AppointmentsSummary';
import LocationShortcut from './LocationShortcut';

const AppointmentsWidget = ({ query, nextVisit }) => {
  const { t } = useTranslation('home', { keyPrefix: 'appointments' });
  const navigation = useNavigation();
  const { callPhone } = useExternalLinks();
  const clinicLocations = useOrganisationQuery().data?.locations ?? [];
  const locations = nextVisit ? [nextVisit.location] : clinicLocations;

  return (
    <Card>
      <AppointmentsSummary query={query} />
      <EqualColumns minWidth={78}>
        <ShortcutTile
          icon="calendar-plus"
          label={t('request')}
          onPress={() => navigation.navigate('RequestVisit')}
        />
        {locations.length > 0 && (
          <LocationShortcut
            icon="navigation-variant-outline"
            label={t('directions')}
            locations={locations}
            describeLocation={location => location.addressLine}
            onSelect={location =>
              navigation.navigate('Directions', { location })
            }
          />
        )}
        {locations.length > 0 && (
          <LocationShortcut
            icon="phone-outline"
            label={t('call')}
            locations={locations}
            describeLocation={location => formatPhoneNumber(location.phone)}
            onSelect={location => callPhone(location.phone)}
          />
        )}
      </EqualColumns>
    </Card>
  );
};

export default AppointmentsWidget;
