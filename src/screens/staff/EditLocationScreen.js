import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveLocationMutation } from '../../api/services/clinic';
import { EditorScreen, FormSwitchRow } from '../../components/form';
import LocationFields from '../../components/locations/LocationFields';
import {
  buildLocationFormValues,
  buildLocationRequest,
} from '../../components/locations/locationForm';
import { ListCard } from '../../components/ui';

/** Edits the route's `location`, or adds one. */
const EditLocationScreen = ({ route }) => {
  const { t } = useTranslation('clinic');
  const location = route.params?.location;
  const form = useForm({ defaultValues: buildLocationFormValues(location) });
  const mutation = useSaveLocationMutation(location?.id);

  return (
    <EditorScreen
      title={t(location ? 'locations.edit' : 'locations.new')}
      form={form}
      mutation={mutation}
      buildVariables={buildLocationRequest}
      successMessage={t('locations.saved')}
    >
      <LocationFields form={form} />
      {location && (
        <ListCard>
          <FormSwitchRow
            form={form}
            name="active"
            title={t('active')}
            subtitle={t('activeHint')}
          />
        </ListCard>
      )}
    </EditorScreen>
  );
};

export default EditLocationScreen;
