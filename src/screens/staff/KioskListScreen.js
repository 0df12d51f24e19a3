import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useKiosksQuery,
  useRevokeKioskMutation,
} from '../../api/services/clinic';
import KioskCard from '../../components/clinic/KioskCard';
import StartKioskButton from '../../components/kiosk/StartKioskButton';
import { PagedList, Screen, StackHeader } from '../../components/layout';
import { ConfirmSheet } from '../../components/ui';
import useDisclosure from '../../hooks/useDisclosure';
import useSuccessToast from '../../hooks/useSuccessToast';

const KioskListScreen = () => {
  const { t } = useTranslation('clinic', { keyPrefix: 'kiosks' });
  const showSuccessToast = useSuccessToast();
  const query = useKiosksQuery();
  const revokeMutation = useRevokeKioskMutation();
  const [selectedKiosk, setSelectedKiosk] = useState(null);
  const sheet = useDisclosure();

  const confirmRevocation = kiosk => {
    setSelectedKiosk(kiosk);
    sheet.open();
  };

  const revokeKiosk = () =>
    revokeMutation.mutate(selectedKiosk.id, {
      onSuccess: () => {
        sheet.close();
        showSuccessToast(t('revoke.success'));
      },
    });

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('title')} />}
      footer={
        <StartKioskButton label={t('start')} variant="primary" size="regular" />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <KioskCard kiosk={item} onRevoke={confirmRevocation} />
        )}
        emptyMessage={{
          icon: 'tablet',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
      <ConfirmSheet
        isDestructive
        isOpen={sheet.isOpen}
        title={t('revoke.title')}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        mutation={revokeMutation}
        onConfirm={revokeKiosk}
        onClose={sheet.close}
      />
    </Screen>
  );
};

export default KioskListScreen;
