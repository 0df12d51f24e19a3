import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatAddress } from '../../utils/address';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatFullName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import InsuranceCardPhotos from '../profile/InsuranceCardPhotos';
import { KeyValueRow, ListCard, ThemedText } from '../ui';

/** The read-only Details and Insurance cards. `renderAction` gets the title of each. */
const ProfileSections = ({ profile, renderAction }) => {
  const { t } = useTranslation('precheckin');
  const detailsTitle = t('submission.details');
  const insuranceTitle = t('profile:sections.insurance');
  const { insurancePayer, memberId, groupNumber, cardFrontId, cardBackId } =
    profile;

  const renderRows = valuesByName =>
    Object.entries(valuesByName).map(([name, value]) => (
      <KeyValueRow key={name} label={t(`profile:fields.${name}`)} value={value}>
        {value ? null : (
          <ThemedText color="textPlaceholder">
            {t('submission.notProvided')}
          </ThemedText>
        )}
      </KeyValueRow>
    ));

  return (
    <>
      <ListCard title={detailsTitle} action={renderAction?.(detailsTitle)}>
        <KeyValueRow
          label={t('profile:sections.name')}
          value={formatFullName(profile)}
        />
        {renderRows({
          dob: formatCalendarDate(profile.dob),
          addressLine: formatAddress(profile),
          email: profile.email,
          phone: formatPhoneNumber(profile.phone),
        })}
      </ListCard>
      <ListCard title={insuranceTitle} action={renderAction?.(insuranceTitle)}>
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
    </>
  );
};

const styles = StyleSheet.create({ photos: { paddingVertical: spacing.md } });

export default ProfileSections;
