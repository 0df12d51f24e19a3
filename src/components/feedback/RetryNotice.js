import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';

/** A warning that `query` failed, on a screen that has other content to show. */
const RetryNotice = ({ query, message }) => {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={message}>
      <Button
        label={t('actions.retry')}
        variant="neutral"
        size="compact"
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </Notice>
  );
};

export default RetryNotice;
