import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ThemedText } from '../ui';
import InsuranceCardViewer from './InsuranceCardViewer';

/** One side's photo and its actions. `onAction` gets 'camera', 'library' or 'remove'. */
const InsuranceCardSheet = ({ side, imageId, onAction, ...sheetProps }) => {
  const { t } = useTranslation('profile');
  const labelPrefix = imageId ? 'card.replace' : 'card.add';

  return (
    <BottomSheet title={t(`card.${side}.title`)} {...sheetProps}>
      {imageId ? (
        <InsuranceCardViewer imageId={imageId} />
      ) : (
        <ThemedText color="textSubtle">{t('card.photoTip')}</ThemedText>
      )}
      <Button
        label={t(`${labelPrefix}.camera`)}
        icon="camera-outline"
        onPress={() => onAction('camera')}
      />
      <Button
        label={t(`${labelPrefix}.library`)}
        icon="image-outline"
        variant="outline"
        onPress={() => onAction('library')}
      />
      {Boolean(imageId) && (
        <Button
          label={t('card.remove.action')}
          icon="trash-can-outline"
          variant="dangerTonal"
          onPress={() => onAction('remove')}
        />
      )}
    </BottomSheet>
  );
};

export default InsuranceCardSheet;
