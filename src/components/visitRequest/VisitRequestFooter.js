import { useTranslation } from 'react-i18next';
import { isPastCutoff } from '../../utils/appointments';
import CutoffNotice from '../appointments/CutoffNotice';
import { FormErrorNotice } from '../form';
import { Button } from '../ui';
import ChosenSlots from './ChosenSlots';
import useCallClinicAction from './useCallClinicAction';

const VisitRequestFooter = ({
  form,
  slots,
  appointment,
  mutation,
  onSubmit,
}) => {
  const { t } = useTranslation('appointments');
  const callAction = useCallClinicAction(appointment?.location);

  if (appointment && isPastCutoff(appointment, mutation.error)) {
    return (
      <>
        <CutoffNotice />
        <Button {...callAction} />
      </>
    );
  }
  return (
    <>
      <FormErrorNotice form={form} />
      <ChosenSlots slots={slots.value} onChange={slots.onChange} />
      <Button
        label={t('request.submit')}
        isBusy={mutation.isPending}
        onPress={onSubmit}
      />
    </>
  );
};

export default VisitRequestFooter;
