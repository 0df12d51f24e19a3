import { useTranslation } from 'react-i18next';
import { useRotateInviteCodeMutation } from '../../api/services/clinic';
import useDisclosure from '../../hooks/useDisclosure';
import useSuccessToast from '../../hooks/useSuccessToast';
import { usePlatform } from '../../platform/PlatformContext';
import { enqueueToast } from '../../store/toastStore';
import { formatCode } from '../../utils/codes';
import {
  Card,
  CodeText,
  Column,
  ConfirmSheet,
  EqualColumns,
  ShortcutTile,
  ThemedText,
} from '../ui';

const InviteCodeCard = ({ clinic }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'invite' });
  const { sharing } = usePlatform();
  const showSuccessToast = useSuccessToast();
  const rotateSheet = useDisclosure();
  const rotateMutation = useRotateInviteCodeMutation();
  const code = formatCode(clinic.inviteCode);

  const shareCode = () =>
    sharing.shareText(t('shareText', { clinic: clinic.name, code })).catch(() =>
      enqueueToast({
        message: t('shareFailed'),
        icon: 'information-outline',
      }),
    );

  const rotateCode = () =>
    rotateMutation.mutate(undefined, {
      onSuccess: () => {
        rotateSheet.close();
        showSuccessToast(t('rotate.success'));
      },
    });

  return (
    <Card variant="hero">
      <Column gap="xxs">
        <ThemedText role="heading" variant="heading">
          {t('title')}
        </ThemedText>
        <ThemedText variant="small" color="textSubtle">
          {t('hint')}
        </ThemedText>
      </Column>
      <CodeText label={t('title')} code={clinic.inviteCode} />
      <EqualColumns minWidth={100}>
        <ShortcutTile
          icon="export-variant"
          tone="surface"
          label={t('share')}
          onPress={shareCode}
        />
        <ShortcutTile
          icon="autorenew"
          tone="surface"
          label={t('rotate.open')}
          onPress={rotateSheet.open}
        />
      </EqualColumns>
      <ConfirmSheet
        isDestructive
        isOpen={rotateSheet.isOpen}
        title={t('rotate.title')}
        message={t('rotate.message')}
        confirmLabel={t('rotate.confirm')}
        mutation={rotateMutation}
        onConfirm={rotateCode}
        onClose={rotateSheet.close}
      />
    </Card>
  );
};

export default InviteCodeCard;
