import ConsentFormEditor from '../../components/formEditor/ConsentFormEditor';
import PublishedFormLoader from '../../components/formEditor/PublishedFormLoader';

const ConsentFormEditorScreen = ({ route }) => (
  <PublishedFormLoader formType="consent" formId={route.params?.formId}>
    {form => <ConsentFormEditor publishedForm={form} />}
  </PublishedFormLoader>
);

export default ConsentFormEditorScreen;
