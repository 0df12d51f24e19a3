import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import {
  useProviderQuery,
  useSaveProviderMutation,
} from '../../api/services/providers';
import ActiveSwitchCard from '../../components/clinic/ActiveSwitchCard';
import { EditorScreen } from '../../components/form';
import ProviderFields from '../../components/providers/ProviderFields';
import {
  buildProviderFormValues,
  createProviderAdapter,
} from '../../components/providers/providerForm';
import WeeklyHoursErrorNotice from '../../components/providers/WeeklyHoursErrorNotice';

/** Edits the route's `provider`, or adds one. */
const EditProviderScreen = ({ route }) => {
  const { t } = useTranslation('clinic');
  const provider = route.params?.provider;
  const savedProvider = useProviderQuery(provider?.id).data ?? provider;
  const locations = useOrganisationQuery().data?.locations ?? [];
  const form = useForm({ defaultValues: buildProviderFormValues(provider) });
  const mutation = useSaveProviderMutation(provider?.id);

  return (
    <EditorScreen
      title={t(provider ? 'providers.edit' : 'providers.new')}
      form={form}
      mutation={mutation}
      record={savedProvider}
      adapter={createProviderAdapter(locations)}
      successMessage={t('providers.saved')}
      footerNote={<WeeklyHoursErrorNotice form={form} />}
    >
      <ProviderFields form={form} />
      {provider && <ActiveSwitchCard form={form} />}
    </EditorScreen>
  );
};

export default EditProviderScreen;
