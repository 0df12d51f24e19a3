import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findSignatureErrors, resolveSigner } from '../../utils/signer';
import DecisionSummaryCard from './DecisionSummaryCard';
import GuardianFields from './GuardianFields';
import SignatureField from './SignatureField';
import { SingleTapButton } from '../ui';
import StepHint from './StepHint';
import StepScreen from './StepScreen';
import useErrorScroll from './useErrorScroll';

const SignatureStep = ({ wizard }) => {
  const { t } = useTranslation('precheckin');
  const { errorRef, scrollViewProps, scrollToError } = useErrorScroll();
  const [isDrawing, setIsDrawing] = useState(false);
  const { draft, errors, forms, page, profile } = wizard;
  const hasConsentForms = forms.consentForms.length > 0;
  const hasGuardianError = errors.signerName || errors.signerRelationship;
  const signer = resolveSigner({ profile, forms, draft });
  const svgPath =
    draft.signature?.revision === page.revision ? draft.signature.svgPath : '';

  const saveGuardianField = (name, text) =>
    wizard.editPage(
      ({ guardian }) => ({ guardian: { ...guardian, [name]: text } }),
      name,
    );

  const saveSignature = newPath =>
    wizard.editPage(
      () => ({ signature: { svgPath: newPath, revision: page.revision } }),
      'signature',
    );

  const validateAndContinue = () => {
    Keyboard.dismiss();
    const newErrors = findSignatureErrors({ svgPath, ...signer });
    if (Object.keys(newErrors).length > 0) {
      wizard.showErrors(newErrors);
      scrollToError();
    } else {
      wizard.completePage();
    }
  };

  return (
    <StepScreen
      wizard={wizard}
      subtitle={t(
        hasConsentForms
          ? 'signature.subtitle'
          : 'signature.subtitleWithoutForms',
      )}
      scrollViewProps={{ ...scrollViewProps, scrollEnabled: !isDrawing }}
      footer={
        <SingleTapButton
          label={t('common:actions.continue')}
          onPress={validateAndContinue}
        />
      }
    >
      {hasConsentForms && (
        <DecisionSummaryCard
          consentForms={forms.consentForms}
          decisions={draft.decisions}
          onChange={wizard.reopenPage}
        />
      )}
      {forms.requiresGuardian && (
        <GuardianFields
          ref={hasGuardianError ? errorRef : undefined}
          patient={profile}
          guardian={draft.guardian}
          errors={errors}
          onChange={saveGuardianField}
        />
      )}
      <SignatureField
        ref={errors.signature && !hasGuardianError ? errorRef : undefined}
        svgPath={svgPath}
        signerName={signer.signerName}
        error={errors.signature}
        onChange={saveSignature}
        onDrawingChange={setIsDrawing}
      />
      <StepHint text={t('signature.notSentHint')} />
    </StepScreen>
  );
};

export default SignatureStep;
