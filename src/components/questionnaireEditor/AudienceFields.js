import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import {
  useEditorActions,
  useEditorState,
} from '../../store/questionnaireEditorStore';
import { QueryContent } from '../feedback';
import { MultiSelectField, Notice, SelectField, SkeletonCards } from '../ui';

const AUDIENCES = ['all', 'firstVisit', 'providers'];

const AudienceFields = () => {
  const { t } = useTranslation('forms', { keyPrefix: 'audience' });
  const organisationQuery = useOrganisationQuery();
  const audience = useEditorState(state => state.draft.audience);
  const providerIds = useEditorState(state => state.draft.providerIds);
  const error = useEditorState(state => state.formErrors.providerIds);
  const { updateSettings } = useEditorActions();

  const renderProviderField = ({ providers }) =>
    providers.length === 0 ? (
      <Notice tone={error ? 'danger' : 'warning'} message={t('noProviders')} />
    ) : (
      <MultiSelectField
        label={t('providersLabel')}
        options={providers.map(({ id, displayName, specialty }) => ({
          value: id,
          label: displayName,
          description: specialty,
        }))}
        values={providerIds}
        error={error}
        onChange={values => updateSettings({ providerIds: values })}
      />
    );

  return (
    <>
      <SelectField
        label={t('label')}
        options={AUDIENCES.map(value => ({
          value,
          label: t(`${value}.label`),
          description: t(`${value}.description`),
        }))}
        value={audience}
        onChange={value => updateSettings({ audience: value })}
      />
      {audience === 'providers' && (
        <QueryContent
          query={organisationQuery}
          skeleton={<SkeletonCards count={1} />}
        >
          {renderProviderField}
        </QueryContent>
      )}
    </>
  );
};

export default AudienceFields;
