import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { isPageComplete } from '../../utils/precheckinPages';
import ConsentFormCard from '../submission/ConsentFormCard';
import { EqualColumns, FieldMessage, SingleTapButton, ThemedText } from '../ui';
import StepScreen from './StepScreen';

const ConsentStep = ({ wizard }) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'consent' });
  const { haptics } = usePlatform();
  const { draft, forms, page } = wizard;
  const { id, title, version, body } = page.form;

  const saveDecision = decision => {
    haptics.trigger('selection');
    wizard.completePage({ decisions: { ...draft.decisions, [id]: decision } });
  };

  return (
    <StepScreen
      wizard={wizard}
      subtitle={t('subtitle', {
        number: forms.consentForms.indexOf(page.form) + 1,
        total: forms.consentForms.length,
      })}
      footer={
        <>
          <FieldMessage error={wizard.errors[id]} />
          <ThemedText variant="small" color="textSubtle" align="center">
            {isPageComplete(page, draft)
              ? t(`currentDecision.${draft.decisions[id]}`)
              : t('declineHint')}
          </ThemedText>
          <EqualColumns>
            <SingleTapButton
              variant="outline"
              icon="close"
              label={t('decline')}
              onPress={() => saveDecision('declined')}
            />
            <SingleTapButton
              variant="outline"
              icon="check"
              label={t('accept')}
              onPress={() => saveDecision('accepted')}
            />
          </EqualColumns>
        </>
      }
    >
      <ConsentFormCard title={title} version={version} body={body} />
    </StepScreen>
  );
};

export default ConsentStep;
