import { useTranslation } from 'react-i18next';
import {
  listBookableLocations,
  listProvidersAtLocation,
  resolveSchedule,
} from '../../utils/schedule';
import { Column, FieldMessage, ListCard } from '../ui';
import ScheduleChooserRow from './ScheduleChooserRow';

/** Chooses `value`, a location and one of the providers who work there. See resolveSchedule. */
const ScheduleChooser = ({ organisation, value, error, onChange }) => {
  const { t } = useTranslation('appointments');
  const locations = listBookableLocations(organisation);
  const providers = listProvidersAtLocation(organisation, value.locationId);
  const updateSchedule = changes =>
    onChange(resolveSchedule(organisation, { ...value, ...changes }));

  return (
    <Column gap="field">
      <ListCard>
        <ScheduleChooserRow
          icon="map-marker-outline"
          label={t('schedule.location')}
          placeholder={t('schedule.chooseLocation')}
          options={locations.map(location => ({
            value: location.id,
            label: location.name,
            description: location.addressLine,
          }))}
          value={value.locationId}
          onChange={locationId => updateSchedule({ locationId })}
        />
        <ScheduleChooserRow
          icon="stethoscope"
          label={t('schedule.provider')}
          placeholder={t(
            value.locationId
              ? 'schedule.chooseProvider'
              : 'schedule.chooseLocationFirst',
          )}
          options={providers.map(provider => ({
            value: provider.id,
            label: provider.displayName,
            description: provider.specialty,
          }))}
          value={value.providerId}
          onChange={providerId => updateSchedule({ providerId })}
        />
      </ListCard>
      <FieldMessage error={error} />
    </Column>
  );
};

export default ScheduleChooser;
