import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the props of a Button that starts a booking. */
const useBookVisitAction = () => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  return {
    label: t('book.title'),
    icon: 'plus',
    onPress: () => navigation.navigate('ChoosePatient'),
  };
};

export default useBookVisitAction;
