import { useTranslation } from 'react-i18next';
import { buildAnswerList } from '../../utils/answers';
import { resolveAnswers } from '../../utils/precheckinDraft';
import { listVisibleQuestions } from '../../utils/questionVisibility';
import { resolveSigner } from '../../utils/signer';
import AnswersCard from '../submission/AnswersCard';
import ConsentDecisionsCard from '../submission/ConsentDecisionsCard';
import ProfileSections from '../submission/ProfileSections';
import SignatureCard from '../submission/SignatureCard';
import { Button, RejectionNotice, SingleTapButton } from '../ui';
import StepScreen from './StepScreen';
import VisitSummaryCard from './VisitSummaryCard';

/** Returns `questionnaire` in the shape that it has in a submission. */
const buildQuestionnairePreview = (questionnaire, draft) => {
  const answers = resolveAnswers(questionnaire, draft);
  return {
    title: questionnaire.title,
    questions: listVisibleQuestions(questionnaire.questions, answers),
    answers: buildAnswerList(questionnaire.questions, answers),
    flaggedQuestionIds: [],
  };
};

const ReviewStep = ({ wizard }) => {
  const { t } = useTranslation('precheckin');
  const { appointment, draft, forms, profile, submitMutation } = wizard;

  const renderEditButton = (pageKey, title) => (
    <Button
      variant="text"
      size="inline"
      label={t('common:actions.edit')}
      aria-label={t('review.editLabel', { title })}
      onPress={() => wizard.reopenPage(pageKey)}
    />
  );

  return (
    <StepScreen
      wizard={wizard}
      subtitle={t('review.subtitle')}
      footer={
        <>
          <RejectionNotice error={submitMutation.error} />
          <SingleTapButton
            label={t('review.submit')}
            isBusy={submitMutation.isPending}
            onPress={wizard.submit}
          />
        </>
      }
    >
      <VisitSummaryCard appointment={appointment} />
      <ProfileSections
        profile={profile}
        renderAction={title => renderEditButton('profile', title)}
      />
      {forms.questionnaires.map(questionnaire => (
        <AnswersCard
          key={questionnaire.id}
          action={renderEditButton(questionnaire.id, questionnaire.title)}
          questionnaire={buildQuestionnairePreview(questionnaire, draft)}
        />
      ))}
      <ConsentDecisionsCard
        consents={forms.consentForms.map(({ id, version, title, body }) => ({
          formId: id,
          formVersion: version,
          title,
          body,
          decision: draft.decisions[id],
        }))}
        action={renderEditButton('signature', t('submission.consents'))}
      />
      <SignatureCard
        signature={{
          svgPath: draft.signature.svgPath,
          ...resolveSigner({ profile, forms, draft }),
        }}
      />
    </StepScreen>
  );
};

export default ReviewStep;
