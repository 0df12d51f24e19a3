import { useNavigation } from '@react-navigation/native';
import { formatFormDetail } from '../../utils/forms';
import { IconTile, SummaryCard } from '../ui';
import AudienceChip from './AudienceChip';
import { FORM_ICONS } from './formIcons';

const FormCard = ({ formType, form }) => {
  const navigation = useNavigation();
  return (
    <SummaryCard
      leading={
        <IconTile
          icon={FORM_ICONS[formType]}
          tone={form.active ? 'accent' : 'neutral'}
        />
      }
      title={form.title}
      details={[formatFormDetail(form)]}
      chips={<AudienceChip form={form} />}
      onPress={() =>
        navigation.navigate('FormDetail', { formType, formId: form.id })
      }
    />
  );
};

export default FormCard;
