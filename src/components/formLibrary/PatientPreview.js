import ConsentFormCard from '../submission/ConsentFormCard';
import QuestionnairePreview from './QuestionnairePreview';

/** A published or draft `form`, drawn by the components of the pre check-in wizard. */
const PatientPreview = ({ formType, form }) =>
  formType === 'consent' ? (
    <ConsentFormCard
      title={form.title}
      version={form.version}
      body={form.body}
    />
  ) : (
    <QuestionnairePreview key={form.version} questions={form.questions} />
  );

export default PatientPreview;
