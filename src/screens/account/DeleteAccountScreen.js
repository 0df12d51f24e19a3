import { useTranslation } from 'react-i18next';
import DeleteAccountSheet from '../../components/account/DeleteAccountSheet';
import { Screen, StackHeader } from '../../components/layout';
import { Button, ListCard, ListRow } from '../../components/ui';
import useDisclosure from '../../hooks/useDisclosure';
import { useSessionUser } from '../../store/sessionStore';

const LINKED_CONSEQUENCES = ['signIn', 'device', 'records', 'visits'];
const UNLINKED_CONSEQUENCES = ['signIn', 'details'];

const ROW_PROPS_BY_CONSEQUENCE = {
  signIn: { icon: 'account-remove-outline', tone: 'danger' },
  device: { icon: 'cellphone-remove', tone: 'danger' },
  details: { icon: 'trash-can-outline', tone: 'danger' },
  records: { icon: 'hospital-building' },
  visits: { icon: 'calendar-check-outline' },
};

const DeleteAccountScreen = () => {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const { orgId, orgName } = useSessionUser();
  const sheet = useDisclosure();
  const consequences = orgId ? LINKED_CONSEQUENCES : UNLINKED_CONSEQUENCES;

  return (
    <Screen
      width="form"
      header={<StackHeader title={t('title')} />}
      footer={
        <Button label={t('action')} variant="danger" onPress={sheet.open} />
      }
    >
      <ListCard title={t('heading')}>
        {consequences.map(name => (
          <ListRow
            key={name}
            {...ROW_PROPS_BY_CONSEQUENCE[name]}
            title={t(`consequences.${name}.title`)}
            subtitle={t(`consequences.${name}.message`, { clinic: orgName })}
          />
        ))}
      </ListCard>
      <DeleteAccountSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </Screen>
  );
};

export default DeleteAccountScreen;
