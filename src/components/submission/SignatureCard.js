import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { Card, Column, EqualColumns, ThemedText } from '../ui';
import SignatureImage from './SignatureImage';

/** A `signature` that is not submitted yet has no `signedAt`. */
const SignatureCard = ({ signature }) => {
  const { svgPath, signerName, signerRelationship, signedAt } = signature;
  const { t } = useTranslation('precheckin');
  const { formatVisitTime } = useClinicTime();

  return (
    <Card>
      <EqualColumns align="center" gap="md">
        <Column>
          <ThemedText role="heading" variant="heading">
            {t('submission.signature')}
          </ThemedText>
          <ThemedText variant="small" color="textSubtle">
            {signerRelationship
              ? t('submission.signer', { signerName, signerRelationship })
              : signerName}
          </ThemedText>
          {Boolean(signedAt) && (
            <ThemedText variant="small" color="textSubtle">
              {formatVisitTime(signedAt)}
            </ThemedText>
          )}
        </Column>
        <SignatureImage svgPath={svgPath} />
      </EqualColumns>
    </Card>
  );
};

export default SignatureCard;
