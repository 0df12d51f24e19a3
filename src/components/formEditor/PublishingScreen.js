import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { Screen, StackHeader } from '../layout';
import { Button, EqualColumns, Notice } from '../ui';
import useIsSplitLayout from './useIsSplitLayout';

/**
 * The frame of a form editor, with Preview and Publish. `publisher` is from usePublisher.
 * `buildPreview` returns the draft as a form. A version conflict replaces `errorNotice`.
 */
const PublishingScreen = ({
  publisher,
  headerAction,
  errorNotice,
  buildPreview,
  onPublish,
  ...screenProps
}) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const isSplitLayout = useIsSplitLayout();
  const { formType, publishedForm, mutation } = publisher;
  const hasConflict = mutation.error?.code === 'version_mismatch';
  useAnnouncement(hasConflict && t('publish.conflictTitle'));

  const openPreview = form => {
    Keyboard.dismiss();
    navigation.navigate('FormPreview', { formType, form });
  };

  return (
    <Screen
      {...screenProps}
      width={isSplitLayout ? 'split' : 'content'}
      isSaving={mutation.isPending}
      header={
        <StackHeader
          title={t(`${formType}.${publishedForm ? 'editTitle' : 'newTitle'}`)}
          action={headerAction}
        />
      }
      footer={
        <>
          {hasConflict ? (
            <Notice
              tone="warning"
              title={t('publish.conflictTitle')}
              message={t('publish.conflictMessage')}
              onPress={() => openPreview(publishedForm)}
            />
          ) : (
            errorNotice
          )}
          <EqualColumns>
            <Button
              variant="outline"
              icon="eye-outline"
              label={t('preview.action')}
              onPress={() => openPreview(buildPreview())}
            />
            <Button
              label={t(hasConflict ? 'publish.overwrite' : 'publish.action')}
              isBusy={mutation.isPending}
              onPress={onPublish}
            />
          </EqualColumns>
        </>
      }
    />
  );
};

export default PublishingScreen;
