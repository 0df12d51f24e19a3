import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import CancelVisitsSheet from '../../components/timeOff/CancelVisitsSheet';
import OverlappingVisits from '../../components/timeOff/OverlappingVisits';
import TimeOffFields from '../../components/timeOff/TimeOffFields';
import useTimeOffForm from '../../components/timeOff/useTimeOffForm';
import useSuccessToast from '../../hooks/useSuccessToast';

const AddTimeOffScreen = ({ navigation, route }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'timeOff' });
  const showSuccessToast = useSuccessToast();
  const { provider } = route.params;

  const handleSuccess = ({ affectedVisits, cancelledCount, ...timeOff }) => {
    showSuccessToast(t('saved', { count: cancelledCount }));
    if (affectedVisits.items.length > 0) {
      navigation.replace('TimeOff', { provider, timeOff });
    } else {
      navigation.goBack();
    }
  };

  const {
    form,
    mutation,
    visitsQuery,
    isChecking,
    submitForm,
    cancelSheetProps,
  } = useTimeOffForm(provider.id, { onSuccess: handleSuccess });

  return (
    <FormScreen
      title={t('add')}
      subtitle={provider.displayName}
      form={form}
      mutation={mutation}
      submitLabel={t('submit')}
      isChecking={isChecking}
      onSubmit={submitForm}
    >
      <TimeOffFields form={form} />
      <OverlappingVisits query={visitsQuery} />
      <CancelVisitsSheet query={visitsQuery} {...cancelSheetProps} />
    </FormScreen>
  );
};

export default AddTimeOffScreen;
