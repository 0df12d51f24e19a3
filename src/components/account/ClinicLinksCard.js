import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppointmentsQuery } from '../../api/services/appointments';
import { useSessionUser } from '../../store/sessionStore';
import { Column, Divider, ListCard, ListRow } from '../ui';

/** Hidden once the patient has a visit, because the server then refuses another clinic. */
const LinkAnotherClinicRow = ({ onPress }) => {
  const { t } = useTranslation('account');
  const upcomingCount = useAppointmentsQuery('upcoming').data?.items.length;
  const pastCount = useAppointmentsQuery('past').data?.items.length;
  if (upcomingCount !== 0 || pastCount !== 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <ListRow
        icon="link-variant"
        title={t('link.title')}
        subtitle={t('link.hint')}
        onPress={onPress}
      />
    </>
  );
};

const ClinicLinksCard = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isLinked = Boolean(useSessionUser().orgId);

  return (
    <ListCard title={t('sections.clinic')}>
      <Column>
        <ListRow
          icon="key-outline"
          title={t('merge.title')}
          subtitle={t('merge.hint')}
          onPress={() => navigation.navigate('MergeRecord')}
        />
        {isLinked && (
          <LinkAnotherClinicRow
            onPress={() => navigation.navigate('LinkClinic')}
          />
        )}
      </Column>
    </ListCard>
  );
};

export default ClinicLinksCard;
