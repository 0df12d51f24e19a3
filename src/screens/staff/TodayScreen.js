import ActionRejectionNotice from '../../components/frontDesk/ActionRejectionNotice';
import useQuickActions from '../../components/frontDesk/useQuickActions';
import StartKioskButton from '../../components/kiosk/StartKioskButton';
import { Screen, TabHeader } from '../../components/layout';
import BackToTodayButton from '../../components/today/BackToTodayButton';
import DayFilterButton from '../../components/today/DayFilterButton';
import DayVisitList from '../../components/today/DayVisitList';
import QuickActionsContext from '../../components/today/QuickActionsContext';
import useDayFilters from '../../components/today/useDayFilters';
import useSelectedDay from '../../components/today/useSelectedDay';
import { Row } from '../../components/ui';
import useClinicTime from '../../hooks/useClinicTime';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import { formatCalendarDate } from '../../utils/calendarDate';

const TodayScreen = () => {
  const { formatRelativeDate } = useClinicTime();
  const datePattern = useIsNarrowLayout() ? 'shortDay' : 'longDay';
  const day = useSelectedDay();
  const filters = useDayFilters();
  const quickActions = useQuickActions({ hasUndoToast: true });

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader
            title={formatRelativeDate(day.date, 'monthAndDay')}
            subtitle={formatCalendarDate(day.date, datePattern)}
            action={
              <Row>
                <DayFilterButton filters={filters} />
                {day.isToday ? (
                  <StartKioskButton />
                ) : (
                  <BackToTodayButton onPress={day.selectToday} />
                )}
              </Row>
            }
          />
          {quickActions.rejection && (
            <ActionRejectionNotice {...quickActions.rejection} />
          )}
        </>
      }
    >
      <QuickActionsContext value={quickActions}>
        <DayVisitList day={day} filters={filters} />
      </QuickActionsContext>
    </Screen>
  );
};

export default TodayScreen;
