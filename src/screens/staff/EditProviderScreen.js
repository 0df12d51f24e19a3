import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useProviderQuery,
  useSaveProviderMutation,
} from '../../api/services/providers';
import ActiveSwitchCard from '../../components/clinic/ActiveSwitchCard';
import { EditorScreen } from '../../components/form';
import ProviderFields from '../../components/providers/ProviderFields';
import {
  buildProviderFormValues,
  buildProviderRequest,
} from '../../components/providers/providerForm';
import WeeklyHoursErrorNotice from '../../components/providers/WeeklyHoursErrorNotice';

/** Edits the route's `provider`, or adds one. */
const EditProviderScreen = ({ route }) => {
  const { t } = useTranslation('clinic');
  const provider = route.params?.provider;
  const savedProvider = useProviderQuery(provider?.id).data ?? provider;
  const defaultValues = buildProviderFormValues(provider);
  const form = useForm({ defaultValues });
  const mutation = useSaveProviderMutation(provider?.id);

  return (
    <EditorScreen
      title={t(provider ? 'providers.edit' : 'providers.new')}
      form={form}
      mutation={mutation}
      buildVariables={values =>
        buildProviderRequest(values, defaultValues, savedProvider)
      }
      successMessage={t('providers.saved')}
      footerNote={<WeeklyHoursErrorNotice form={form} />}
    >
      <ProviderFields form={form} />
      {provider && <ActiveSwitchCard form={form} />}
    </EditorScreen>
  );
};

export default EditProviderScreen;
