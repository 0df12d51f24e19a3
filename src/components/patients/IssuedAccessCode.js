import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import RankBadge from '../scheduling/RankBadge';
import { CodeText, Divider, Row, ThemedText } from '../ui';

/** A new `accessCode`, with its expiry and the steps that staff read to the patient. */
const IssuedAccessCode = ({ patient, accessCode }) => {
  const { t } = useTranslation('patients');
  const { formatVisitTime } = useClinicTime();
  const steps = [
    t('accessCode.steps.open', { link: t('auth:signIn.redeem') }),
    t('accessCode.steps.enter'),
    patient.hasAccount
      ? t('accessCode.steps.resetPassword', { username: patient.username })
      : t('accessCode.steps.createAccount'),
  ];

  return (
    <>
      <CodeText label={t('auth:accessCode')} code={accessCode.code} />
      <ThemedText variant="small" color="textSubtle" align="center">
        {t('accessCode.expiry', {
          time: formatVisitTime(accessCode.expiresAt),
        })}
      </ThemedText>
      <Divider />
      <ThemedText role="heading" weight="semibold">
        {t('accessCode.stepsTitle', { name: patient.firstName })}
      </ThemedText>
      {steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <RankBadge rank={index + 1} />
          <ThemedText>{step}</ThemedText>
        </Row>
      ))}
      {!patient.hasAccount && (
        <ThemedText variant="small" color="textSubtle">
          {t('accessCode.mergeHint', { link: t('account:merge.title') })}
        </ThemedText>
      )}
    </>
  );
};

export default IssuedAccessCode;
