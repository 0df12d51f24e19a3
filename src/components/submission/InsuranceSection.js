import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import InsuranceCardPhotos from '../profile/InsuranceCardPhotos';
import { ListCard } from '../ui';
import useProfileRows from './useProfileRows';

/** The read-only Insurance card, with the card photos. */
const InsuranceSection = ({ insurance, renderAction }) => {
  const { t } = useTranslation('profile');
  const renderRows = useProfileRows();
  const title = t('sections.insurance');
  const { insurancePayer, memberId, groupNumber, cardFrontId, cardBackId } =
    insurance;

  return (
    <ListCard title={title} action={renderAction?.(title)}>
      {renderRows({ insurancePayer, memberId, groupNumber })}
      {Boolean(cardFrontId ?? cardBackId) && (
        <View style={styles.photos}>
          <InsuranceCardPhotos
            cardFrontId={cardFrontId}
            cardBackId={cardBackId}
          />
        </View>
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({ photos: { paddingVertical: spacing.md } });

export default InsuranceSection;
