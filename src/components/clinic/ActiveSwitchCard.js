import { useTranslation } from 'react-i18next';
import { FormSwitchRow } from '../form';
import { ListCard } from '../ui';

/** The field `active` of a location's or provider's `form`. */
const ActiveSwitchCard = ({ form }) => {
  const { t } = useTranslation('clinic');
  return (
    <ListCard>
      <FormSwitchRow
        form={form}
        name="active"
        title={t('active')}
        subtitle={t('activeHint')}
      />
    </ListCard>
  );
};

export default ActiveSwitchCard;
