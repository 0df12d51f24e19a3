import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import VisitHeroPlaceholders from '../appointments/VisitHeroPlaceholders';
import { Button, Card, Column, ThemedText } from '../ui';
import NextVisitCard from './NextVisitCard';
import WidgetContent from './WidgetContent';

/** Shows `appointment`, or the loading, error or empty state of its `query`. */
const NextVisitWidget = ({ query, appointment, now }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  if (appointment) {
    return <NextVisitCard appointment={appointment} now={now} />;
  }

  return (
    <Card variant="hero" gap="sm">
      <ThemedText role="heading" weight="semibold" tone="accent">
        {t('nextVisit.title')}
      </ThemedText>
      <WidgetContent query={query} skeleton={<VisitHeroPlaceholders />}>
        <Column gap="lg">
          <Column gap="xs">
            <ThemedText variant="title">{t('nextVisit.emptyTitle')}</ThemedText>
            <ThemedText color="textSubtle">
              {t('appointments:list.upcoming.emptyMessage')}
            </ThemedText>
          </Column>
          <Button
            label={t('appointments:actions.requestVisit')}
            icon="calendar-plus"
            onPress={() => navigation.navigate('RequestVisit')}
          />
        </Column>
      </WidgetContent>
    </Card>
  );
};

export default NextVisitWidget;
