import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCount } from '../../api/services/staffAppointments';
import ActionRejectionNotice from '../../components/frontDesk/ActionRejectionNotice';
import useQuickActions from '../../components/frontDesk/useQuickActions';
import { Screen, TabHeader } from '../../components/layout';
import ConfirmedVisitList from '../../components/requestQueue/ConfirmedVisitList';
import NewRequestList from '../../components/requestQueue/NewRequestList';
import { SegmentedControl } from '../../components/ui';

const RequestQueueScreen = () => {
  const { t } = useTranslation('frontDesk');
  const [segment, setSegment] = useState('new');
  const requestCount = useRequestCount();
  const quickActions = useQuickActions();

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader
            title={t('common:tabs.Requests')}
            subtitle={t(`queue.${segment}.hint`)}
          />
          <SegmentedControl
            segments={[
              {
                value: 'new',
                label: t('queue.new.label', { count: requestCount }),
              },
              { value: 'confirmed', label: t('queue.confirmed.label') },
            ]}
            value={segment}
            onChange={setSegment}
          />
          {quickActions.rejection && (
            <ActionRejectionNotice {...quickActions.rejection} />
          )}
        </>
      }
    >
      {segment === 'new' ? (
        <NewRequestList />
      ) : (
        <ConfirmedVisitList quickActions={quickActions} />
      )}
    </Screen>
  );
};

export default RequestQueueScreen;
