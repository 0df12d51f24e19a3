import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/services/auth';
import useSheetSelection from '../../hooks/useSheetSelection';
import { useSessionUser } from '../../store/sessionStore';
import { Button, ConfirmSheet } from '../ui';

const SignOutButton = () => {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const { role } = useSessionUser();
  const signOut = useSignOut();
  const sheet = useSheetSelection(signOut);

  return (
    <>
      <Button
        label={t('action')}
        icon="logout"
        variant="outline"
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        isDestructive
        title={t('title')}
        message={t(`message.${role}`)}
        confirmLabel={t('action')}
        onConfirm={() => sheet.select('confirm')}
      />
    </>
  );
};

export default SignOutButton;
