import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ThemedText } from '../ui';

/** Asks what happens to the visits of `query`. `onSelect` gets whether to cancel them. */
const CancelVisitsSheet = ({ query, onSelect, ...sheetProps }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'timeOff.cancel' });
  const count = query.data?.items.length ?? 0;

  return (
    <BottomSheet
      {...sheetProps}
      title={t(query.hasNextPage ? 'titleWithMorePages' : 'title', { count })}
      footer={
        <>
          <Button
            label={t('confirm')}
            variant="danger"
            onPress={() => onSelect(true)}
          />
          <Button
            label={t('keep', { count })}
            variant="outline"
            onPress={() => onSelect(false)}
          />
        </>
      }
    >
      <ThemedText color="textSubtle">{t('message')}</ThemedText>
      <ThemedText color="textSubtle">{t('keepMessage')}</ThemedText>
    </BottomSheet>
  );
};

export default CancelVisitsSheet;
