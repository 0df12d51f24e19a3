import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ThemedText } from '../ui';
import InsuranceCardViewer from './InsuranceCardViewer';

/**
 * Shows one side's photo and what can be done with it. `onAction` gets 'camera', 'library' or
 * 'remove' once the sheet is hidden, when iOS can present the next modal.
 */
const InsuranceCardSheet = ({ side, imageId, isOpen, onClose, onAction }) => {
  const { t } = useTranslation('profile');
  const [selectedAction, setSelectedAction] = useState(null);
  const labelPrefix = imageId ? 'card.replace' : 'card.add';

  const selectAction = action => {
    setSelectedAction(action);
    onClose();
  };

  const handleHidden = () => {
    if (selectedAction) {
      setSelectedAction(null);
      onAction(selectedAction);
    }
  };

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(`card.${side}.title`)}
      onClose={onClose}
      onHidden={handleHidden}
    >
      {imageId ? (
        <InsuranceCardViewer imageId={imageId} />
      ) : (
        <ThemedText color="textSubtle">{t('card.photoTip')}</ThemedText>
      )}
      <Button
        label={t(`${labelPrefix}.camera`)}
        icon="camera-outline"
        onPress={() => selectAction('camera')}
      />
      <Button
        label={t(`${labelPrefix}.library`)}
        icon="image-outline"
        variant="outline"
        onPress={() => selectAction('library')}
      />
      {Boolean(imageId) && (
        <Button
          label={t('card.remove.action')}
          icon="trash-can-outline"
          variant="dangerTonal"
          onPress={() => selectAction('remove')}
        />
      )}
    </BottomSheet>
  );
};

export default InsuranceCardSheet;
