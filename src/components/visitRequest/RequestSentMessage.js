import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SuccessScreen } from '../layout';

/** Confirms that the request `appointmentId` was sent, then returns to its row in the list. */
const RequestSentMessage = ({ appointmentId }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();

  const returnToList = () =>
    navigation.popTo('Tabs', {
      screen: 'Appointments',
      params: { scope: 'upcoming', highlightedId: appointmentId },
    });

  return (
    <SuccessScreen
      title={t('request.sentTitle')}
      message={t('request.sentMessage')}
      onFinish={returnToList}
    />
  );
};

export default RequestSentMessage;
