import DeliveryNotice from '../compose/DeliveryNotice';

/** @param {{ appointment: import('../../api/schema').StaffAppointmentDetail }} props */
const VisitDeliveryNotice = ({ appointment }) => {
  const { patient, hasAccount, notificationsEnabled } = appointment;
  return (
    <DeliveryNotice
      patient={{ ...patient, hasAccount, notificationsEnabled }}
    />
  );
};

export default VisitDeliveryNotice;
