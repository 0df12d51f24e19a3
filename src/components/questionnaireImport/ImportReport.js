import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import { countQuestions } from '../../utils/forms';
import FormHero from '../formLibrary/FormHero';
import { FORM_ICONS } from '../formLibrary/formIcons';
import QuestionnairePreview from '../formLibrary/QuestionnairePreview';
import { Chip, Notice, SectionTitle } from '../ui';
import ImportNoticeList from './ImportNoticeList';

const SKIPPED_APPEARANCE = { icon: 'minus-circle-outline', tone: 'warning' };
const CHANGED_ICON = 'swap-horizontal';

/** @param {{ fileName: string, preview: import('../../api/schema').ImportPreview }} props */
const ImportReport = ({ fileName, preview }) => {
  const { t } = useTranslation('forms');
  const { title, questions, skippedItems, warnings } = preview;
  const countText = t('questionCount', { count: countQuestions(questions) });
  useAnnouncement(`${title}. ${countText}`);

  return (
    <>
      <FormHero
        icon={FORM_ICONS.import}
        title={title}
        detail={fileName}
        chips={
          <>
            <Chip tone="surface" icon="check" label={countText} />
            {skippedItems.length > 0 && (
              <Chip
                {...SKIPPED_APPEARANCE}
                label={t('import.skippedCount', { count: skippedItems.length })}
              />
            )}
            {warnings.length > 0 && (
              <Chip
                tone="surface"
                icon={CHANGED_ICON}
                label={t('import.changeCount', { count: warnings.length })}
              />
            )}
          </>
        }
      />
      {skippedItems.length + warnings.length === 0 && (
        <Notice tone="success" message={t('import.complete')} />
      )}
      <ImportNoticeList
        {...SKIPPED_APPEARANCE}
        title={t('import.skippedTitle')}
        notices={skippedItems}
      />
      <ImportNoticeList
        icon={CHANGED_ICON}
        title={t('import.changedTitle')}
        notices={warnings}
      />
      <SectionTitle title={t('preview.sectionTitle')} />
      <QuestionnairePreview questions={questions} />
    </>
  );
};

export default ImportReport;
