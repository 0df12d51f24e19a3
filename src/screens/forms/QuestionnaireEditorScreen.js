import PublishedFormLoader from '../../components/formEditor/PublishedFormLoader';
import QuestionnaireEditor from '../../components/questionnaireEditor/QuestionnaireEditor';

const QuestionnaireEditorScreen = ({ route }) => (
  <PublishedFormLoader formType="questionnaire" formId={route.params?.formId}>
    {form => (
      <QuestionnaireEditor
        publishedForm={form}
        importPreview={route.params?.importPreview}
      />
    )}
  </PublishedFormLoader>
);

export default QuestionnaireEditorScreen;
