import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

const AccountButton = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Button
      label={t('title')}
      icon="account-circle-outline"
      variant="neutral"
      size="pill"
      onPress={() => navigation.navigate('Account')}
    />
  );
};

export default AccountButton;
