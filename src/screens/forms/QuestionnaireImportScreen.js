import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components/layout';
import ImportIntro from '../../components/questionnaireImport/ImportIntro';
import ImportReport from '../../components/questionnaireImport/ImportReport';
import useQuestionnaireImport from '../../components/questionnaireImport/useQuestionnaireImport';
import { Button, EqualColumns, Notice } from '../../components/ui';

const QuestionnaireImportScreen = ({ navigation }) => {
  const { t } = useTranslation('forms');
  const { chooseFile, fileName, errorMessage, isUploading, preview } =
    useQuestionnaireImport();

  return (
    <Screen
      // Each result starts scrolled to the top.
      key={`${fileName} ${errorMessage}`}
      header={<StackHeader title={t('import.title')} />}
      footer={
        <EqualColumns>
          <Button
            variant={preview ? 'outline' : 'primary'}
            label={t(preview ? 'import.chooseOther' : 'import.choose')}
            isBusy={isUploading}
            onPress={chooseFile}
          />
          {preview && (
            <Button
              label={t('common:actions.continue')}
              onPress={() =>
                navigation.navigate('QuestionnaireEditor', {
                  importPreview: preview,
                })
              }
            />
          )}
        </EqualColumns>
      }
    >
      {Boolean(errorMessage) && (
        <Notice
          tone="danger"
          title={fileName && t('import.errorTitle', { fileName })}
          message={errorMessage}
        />
      )}
      {preview ? (
        <ImportReport fileName={fileName} preview={preview} />
      ) : (
        <ImportIntro />
      )}
    </Screen>
  );
};

export default QuestionnaireImportScreen;
