import { useTranslation } from 'react-i18next';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ReadOnlyContext from './ReadOnlyContext';
import RejectionNotice from './RejectionNotice';
import ThemedText from './ThemedText';

/** Asks before an action. With its `mutation`, the sheet shows the busy state and a rejection. */
const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();

  const handleClose = () => {
    if (mutation?.isError) {
      mutation.reset();
    }
    onClose();
  };

  return (
    <BottomSheet
      {...sheetProps}
      onClose={handleClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={mutation?.isPending}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="text"
            onPress={handleClose}
          />
        </>
      }
    >
      {Boolean(message) && (
        <ThemedText color="textSubtle">{message}</ThemedText>
      )}
      <ReadOnlyContext value={Boolean(mutation?.isPending)}>
        {children}
      </ReadOnlyContext>
      <RejectionNotice error={mutation?.error} />
    </BottomSheet>
  );
};

export default ConfirmSheet;
