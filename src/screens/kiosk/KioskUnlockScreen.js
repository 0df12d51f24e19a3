import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndKioskMutation } from '../../api/services/kiosk';
import SignInForm from '../../components/auth/SignInForm';
import { Screen, StackHeader } from '../../components/layout';
import { Card, ListRow, Notice, ThemedText } from '../../components/ui';
import useTimeout from '../../hooks/useTimeout';

const IDLE_TIMEOUT_SECONDS = 30;

const KioskUnlockScreen = ({ navigation }) => {
  const { t } = useTranslation('kiosk');
  const mutation = useEndKioskMutation();
  const [editCount, setEditCount] = useState(0);
  // SignInForm shows the rejections.
  const hasRequestFailed =
    mutation.isError && mutation.error.kind !== 'rejected';

  useTimeout(
    navigation.goBack,
    mutation.isPending ? null : IDLE_TIMEOUT_SECONDS * 1000,
    editCount,
  );

  return (
    <Screen width="form" header={<StackHeader title={t('unlock.title')} />}>
      <Card>
        <ListRow
          icon="lock-outline"
          title={t('unlock.heading')}
          subtitle={t('unlock.hint')}
        />
        {hasRequestFailed && (
          <Notice tone="danger" message={mutation.error.message} />
        )}
        <SignInForm
          mutation={mutation}
          isPublicDevice
          onEdit={() => setEditCount(count => count + 1)}
        />
      </Card>
      <ThemedText variant="small" color="textSubtle" align="center">
        {t('unlock.timeout', { seconds: IDLE_TIMEOUT_SECONDS })}
      </ThemedText>
    </Screen>
  );
};

export default KioskUnlockScreen;
