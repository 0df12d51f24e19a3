import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { Column, Icon, Row, SkeletonLines, ThemedText, Touchable } from '../ui';

/** The counts of the upcoming `query`. NextVisitWidget shows the Retry button of the same query. */
const AppointmentsSummary = ({ query }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();

  const describeCounts = ({ items }) => {
    const requestCount = items.filter(
      ({ status }) => status === 'Requested',
    ).length;
    const upcomingKey = query.hasNextPage ? 'moreUpcoming' : 'upcoming';
    return [
      t(`appointments.${upcomingKey}`, { count: items.length }),
      requestCount > 0 && t('appointments.waiting', { count: requestCount }),
    ]
      .filter(Boolean)
      .join(isNarrow ? '\n' : ' · ');
  };

  return (
    <Touchable
      onPress={() => navigation.navigate('Appointments', { scope: 'upcoming' })}
    >
      <Row>
        <Column fill gap="xxs">
          <ThemedText variant="heading">{t('appointments.title')}</ThemedText>
          {query.isPending ? (
            <SkeletonLines widths={['60%']} />
          ) : (
            <ThemedText variant="small" color="textSubtle">
              {query.data
                ? describeCounts(query.data)
                : t('common:errors.loadTitle')}
            </ThemedText>
          )}
        </Column>
        <Icon name="chevron-right" size={24} />
      </Row>
    </Touchable>
  );
};

export default AppointmentsSummary;
