import { useTranslation } from 'react-i18next';
import { Button, Column, PlaceholderGroup, ThemedText } from '../ui';

/** Renders `children` once `query` has data, and a compact loading or error state until then. */
const WidgetContent = ({ query, skeleton, children }) => {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children;
  }
  if (!query.isError) {
    return <PlaceholderGroup gap="lg">{skeleton}</PlaceholderGroup>;
  }
  const isOffline = query.error.kind === 'offline';
  return (
    <Column gap="sm">
      <ThemedText variant="small" color="textSubtle">
        {t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      </ThemedText>
      <Button
        label={t('actions.retry')}
        icon="refresh"
        variant="outline"
        size="compact"
        onPress={query.refetch}
      />
    </Column>
  );
};

export default WidgetContent;
