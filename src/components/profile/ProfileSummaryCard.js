import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../utils/calendarDate';
import { calculateProfileCompleteness } from '../../utils/profileCompleteness';
import { Card, Column, ProgressBar, Row, ThemedText } from '../ui';
import PersonHeading from './PersonHeading';

const ProfileSummaryCard = ({ profile }) => {
  const { t } = useTranslation('profile');
  const { percent, firstMissingSection } =
    calculateProfileCompleteness(profile);

  return (
    <Card variant="hero">
      <PersonHeading
        person={profile}
        details={[t('born', { date: formatCalendarDate(profile.dob) })]}
      />
      <Column gap="field">
        <Row wrap gap="xxs" justify="space-between">
          <ThemedText variant="small" weight="semibold" tone="accent">
            {t('completeness.percent', { percent })}
          </ThemedText>
          {firstMissingSection && (
            <ThemedText variant="small" color="textSubtle">
              {t(`completeness.missing.${firstMissingSection}`)}
            </ThemedText>
          )}
        </Row>
        <ProgressBar label={t('completeness.label')} fraction={percent / 100} />
      </Column>
    </Card>
  );
};

export default ProfileSummaryCard;
