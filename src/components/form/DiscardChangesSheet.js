import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui';

const DiscardChangesSheet = sheetProps => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...sheetProps}
    />
  );
};

export default DiscardChangesSheet;
