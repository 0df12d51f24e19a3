import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfileQuery } from '../../api/services/profile';
import { calculateProfileCompleteness } from '../../utils/profileCompleteness';
import { Column, ProgressBar, ThemedText } from '../ui';
import SummaryWidget from './SummaryWidget';

const ProfileWidget = () => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const query = useProfileQuery();

  return (
    <SummaryWidget
      icon="account-outline"
      title={t('title')}
      query={query}
      onPress={() => navigation.navigate('Profile')}
    >
      {profile => {
        const { percent } = calculateProfileCompleteness(profile);
        return (
          <Column gap="sm">
            <ThemedText variant="small" color="textSubtle">
              {t('completeness.percent', { percent })}
            </ThemedText>
            <Column aria-hidden>
              <ProgressBar fraction={percent / 100} />
            </Column>
          </Column>
        );
      }}
    </SummaryWidget>
  );
};

export default ProfileWidget;
