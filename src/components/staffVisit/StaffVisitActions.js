import { useNavigation } from '@react-navigation/native';
import { findMainAction } from '../../utils/frontDesk';
import { ICONS_BY_ACTION } from '../frontDesk/actionIcons';
import ActionRejectionNotice from '../frontDesk/ActionRejectionNotice';
import useIsVisitToday from '../frontDesk/useIsVisitToday';
import useQuickActions from '../frontDesk/useQuickActions';
import useVisitSheet from '../frontDesk/useVisitSheet';
import { Button, EqualColumns, ShortcutTile } from '../ui';
import CancelStaffVisitSheet from './CancelStaffVisitSheet';

/** A button for each allowed action, except confirm and decline, which RequestSection has. */
const StaffVisitActions = ({ appointment }) => {
  const navigation = useNavigation();
  const { getActionProps, rejection } = useQuickActions();
  const cancelSheet = useVisitSheet();
  const mainAction = findMainAction(appointment, useIsVisitToday(appointment));
  const otherActions = Object.keys(ICONS_BY_ACTION).filter(
    action =>
      action !== mainAction && appointment.allowedActions.includes(action),
  );

  const overridesByAction = {
    move: {
      onPress: () =>
        navigation.navigate('VisitTime', {
          appointmentId: appointment.id,
          action: 'move',
        }),
    },
    cancel: { onPress: () => cancelSheet.openSheet(appointment) },
  };
  const getButtonProps = action => ({
    ...getActionProps(action, appointment),
    ...overridesByAction[action],
  });

  return (
    <>
      {rejection && <ActionRejectionNotice {...rejection} />}
      {mainAction in ICONS_BY_ACTION && (
        <Button {...getButtonProps(mainAction)} />
      )}
      {otherActions.length === 1 && (
        <Button
          variant="neutral"
          size="compact"
          {...getButtonProps(otherActions[0])}
        />
      )}
      {otherActions.length > 1 && (
        <EqualColumns minWidth={otherActions.length > 3 ? 130 : 88}>
          {otherActions.map(action => (
            <ShortcutTile
              key={action}
              tone={action === 'cancel' ? 'danger' : 'accent'}
              {...getButtonProps(action)}
            />
          ))}
        </EqualColumns>
      )}
      <CancelStaffVisitSheet {...cancelSheet.sheetProps} />
    </>
  );
};

export default StaffVisitActions;
