import { useTranslation } from 'react-i18next';
import { useAppointmentsQuery } from '../../api/services/appointments';
import useVisitActions from '../../components/appointments/useVisitActions';
import VisitActionSheet from '../../components/appointments/VisitActionSheet';
import VisitList from '../../components/appointments/VisitList';
import { Screen, TabHeader } from '../../components/layout';
import { Button, IconButton, SegmentedControl } from '../../components/ui';
import useIsExtraNarrowLayout from '../../hooks/useIsExtraNarrowLayout';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';

const SCOPES = ['upcoming', 'past'];

const AppointmentListScreen = ({ navigation, route }) => {
  const { t } = useTranslation('appointments');
  const { scope = 'upcoming', highlightedId } = route.params ?? {};
  const isNarrow = useIsNarrowLayout();
  const isExtraNarrow = useIsExtraNarrowLayout();
  // In an extra narrow layout the button wraps under the title, where its label fits again.
  const isRequestIconOnly = isNarrow && !isExtraNarrow;
  const query = useAppointmentsQuery(scope);
  const { startAction, sheetProps } = useVisitActions();
  const openRequestForm = () => navigation.navigate('RequestVisit');
  const requestProps = {
    label: t('actions.request'),
    icon: 'plus',
    onPress: openRequestForm,
  };

  return (
    <Screen
      isScrollable={false}
      offlineNotice={{ updatedAt: query.dataUpdatedAt }}
      header={
        <>
          <TabHeader
            title={t('list.title')}
            action={
              isRequestIconOnly ? (
                <IconButton tone="filled" {...requestProps} />
              ) : (
                <Button variant="outline" size="pill" {...requestProps} />
              )
            }
          />
          <SegmentedControl
            segments={SCOPES.map(value => ({
              value,
              label: t(`list.${value}.label`),
            }))}
            value={scope}
            onChange={value => navigation.replaceParams({ scope: value })}
          />
        </>
      }
    >
      <VisitList
        key={highlightedId ?? scope}
        query={query}
        highlightedId={highlightedId}
        emptyMessage={{
          icon: scope === 'past' ? 'history' : 'calendar-month-outline',
          title: t(`list.${scope}.emptyTitle`),
          message: t(`list.${scope}.emptyMessage`),
          action: {
            label: t('actions.requestVisit'),
            variant: 'primary',
            onPress: openRequestForm,
          },
        }}
        onAction={startAction}
      />
      {sheetProps && <VisitActionSheet {...sheetProps} />}
    </Screen>
  );
};

export default AppointmentListScreen;
