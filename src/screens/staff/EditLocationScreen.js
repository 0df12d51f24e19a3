import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useLocationsQuery,
  useSaveLocationMutation,
} from '../../api/services/clinic';
import ActiveSwitchCard from '../../components/clinic/ActiveSwitchCard';
import { EditorScreen } from '../../components/form';
import LocationFields from '../../components/locations/LocationFields';
import {
  buildLocationFormValues,
  locationAdapter,
} from '../../components/locations/locationForm';

/** Edits the route's `location`, or adds one. */
const EditLocationScreen = ({ route }) => {
  const { t } = useTranslation('clinic');
  const location = route.params?.location;
  const savedLocation =
    useLocationsQuery().data?.items.find(({ id }) => id === location?.id) ??
    location;
  const form = useForm({ defaultValues: buildLocationFormValues(location) });
  const mutation = useSaveLocationMutation(location?.id);

  return (
    <EditorScreen
      title={t(location ? 'locations.edit' : 'locations.new')}
      form={form}
      mutation={mutation}
      record={savedLocation}
      adapter={locationAdapter}
      successMessage={t('locations.saved')}
    >
      <LocationFields form={form} />
      {location && <ActiveSwitchCard form={form} />}
    </EditorScreen>
  );
};

export default EditLocationScreen;
