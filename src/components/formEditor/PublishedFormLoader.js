import { useTranslation } from 'react-i18next';
import { useFormQuery } from '../../api/services/forms';
import { QueryContent } from '../feedback';
import { Screen, StackHeader } from '../layout';

/** Renders `children(form)` once the form `formId` is loaded, or at once without `formId`. */
const PublishedFormLoader = ({ formType, formId, children }) => {
  const { t } = useTranslation('forms');
  const query = useFormQuery(formType, formId);

  return formId && !query.data ? (
    <Screen header={<StackHeader title={t(`${formType}.editTitle`)} />}>
      <QueryContent query={query} />
    </Screen>
  ) : (
    children(query.data)
  );
};

export default PublishedFormLoader;
