import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportQuestionnaireMutation } from '../../api/services/forms';
import { usePlatform } from '../../platform/PlatformContext';

const MEBIBYTE = 1024 * 1024;
const MAX_FILE_SIZE = MEBIBYTE;

// Rounding up keeps a file that is just over the limit from reading as equal to it.
const convertToMebibytes = byteCount =>
  Math.ceil((byteCount / MEBIBYTE) * 10) / 10;

/** `chooseFile` picks a file and uploads it. That ends in a `preview` or in an `errorMessage`. */
const useQuestionnaireImport = () => {
  const { t } = useTranslation('forms', { keyPrefix: 'import' });
  const { documentPicker, haptics } = usePlatform();
  const mutation = useImportQuestionnaireMutation();
  const [selection, setSelection] = useState({});

  const rejectFile = (fileName, errorMessage) => {
    haptics.trigger('error');
    mutation.reset();
    setSelection({ fileName, errorMessage });
  };

  const uploadFile = file => {
    if (file.content.size > MAX_FILE_SIZE) {
      const size = convertToMebibytes(file.content.size);
      const limit = convertToMebibytes(MAX_FILE_SIZE);
      rejectFile(file.name, t('tooLarge', { size, limit }));
      return;
    }
    setSelection({ fileName: file.name });
    mutation.mutate(file, { onError: () => haptics.trigger('error') });
  };

  const chooseFile = async () => {
    try {
      const file = await documentPicker.pickDocument();
      if (file) {
        uploadFile(file);
      }
    } catch {
      rejectFile(null, t('unreadable'));
    }
  };

  const rejection = mutation.error?.kind === 'rejected' ? mutation.error : null;
  return {
    chooseFile,
    fileName: selection.fileName,
    errorMessage: selection.errorMessage ?? rejection?.message,
    isUploading: mutation.isPending,
    preview: mutation.data,
  };
};

export default useQuestionnaireImport;
