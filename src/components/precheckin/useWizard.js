import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { updateDraft } from '../../store/precheckinDraftStore';
import { dismissToast, enqueueToast } from '../../store/toastStore';
import {
  EMPTY_DRAFT,
  buildPrecheckinRequest,
} from '../../utils/precheckinDraft';
import {
  findCurrentPage,
  groupErrorsByPage,
  isPageComplete,
  listWizardPages,
  markPagesIncomplete,
} from '../../utils/precheckinPages';

/** Returns the wizard's current page and its actions. Every step gets this object. */
const useWizard = ({
  appointment,
  profile,
  draft,
  formsQuery,
  submitMutation,
}) => {
  const { t } = useTranslation('precheckin');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const [errorsByPage, setErrorsByPage] = useState({});
  const forms = formsQuery.data;
  const pages = listWizardPages(appointment, forms, draft);
  const [initialPages] = useState(pages);
  const page = findCurrentPage(pages, draft);
  const { id, version, rescheduleCount } = appointment;

  /** Stores an edit on the current page, and clears the error of `fieldName`. */
  const editPage = useCallback(
    (buildChanges, fieldName) => {
      updateDraft({ id, version, rescheduleCount }, currentDraft => ({
        ...buildChanges(currentDraft),
        pageStates: markPagesIncomplete(currentDraft, [page.key]),
      }));
      setErrorsByPage(errors => ({
        ...errors,
        [page.key]: { ...errors[page.key], [fieldName]: undefined },
      }));
    },
    [id, version, rescheduleCount, page.key],
  );

  const setPageErrors = errors =>
    setErrorsByPage(current => ({ ...current, [page.key]: errors }));

  const showErrors = errors => {
    haptics.trigger('error');
    setPageErrors(errors);
  };

  const changePage = buildChanges => {
    if (submitMutation.isError) {
      // The toast's Retry would send what the patient is about to change.
      dismissToast();
      submitMutation.reset();
    }
    updateDraft(appointment, buildChanges);
  };

  const completePage = changes => {
    setPageErrors({});
    changePage(({ targetPageKey, pageStates }) => {
      const laterPages = pages.slice(pages.indexOf(page) + 1);
      const targetPage = laterPages.find(({ key }) => key === targetPageKey);
      return {
        ...changes,
        targetPageKey: (targetPage ?? laterPages[0]).key,
        reopenedPageKey: null,
        pageStates: {
          ...pageStates,
          [page.key]: { revision: page.revision, isComplete: true },
        },
      };
    });
  };

  const reopenPage = reopenedPageKey => {
    if (!submitMutation.isPending) {
      changePage(() => ({ reopenedPageKey }));
    }
  };

  const close = () => {
    if (submitMutation.isPending) {
      return;
    }
    if (draft !== EMPTY_DRAFT) {
      enqueueToast({ message: t('draftSaved') });
    }
    navigation.goBack();
  };

  const goBack = () => {
    if (submitMutation.isPending) {
      return;
    }
    const previousPage = pages[pages.indexOf(page) - 1];
    if (page.key === draft.reopenedPageKey && isPageComplete(page, draft)) {
      changePage(() => ({ reopenedPageKey: null }));
    } else if (previousPage) {
      changePage(() => ({
        reopenedPageKey: null,
        targetPageKey: previousPage.key,
      }));
    } else {
      close();
    }
  };

  const handleSubmitError = error => {
    haptics.trigger('error');
    if (error.kind === 'rejected') {
      const pageErrors = groupErrorsByPage(pages, error.fields);
      setErrorsByPage(pageErrors);
      updateDraft(appointment, currentDraft => ({
        pageStates: markPagesIncomplete(currentDraft, Object.keys(pageErrors)),
      }));
      // After `forms_changed`, the new versions make their pages incomplete.
      formsQuery.refetch();
    }
  };

  const submit = () =>
    submitMutation.mutate(buildPrecheckinRequest(appointment, forms, draft), {
      onError: handleSubmitError,
    });

  return {
    appointment,
    profile,
    forms,
    draft,
    pages,
    initialPages,
    page,
    errors: errorsByPage[page.key] ?? {},
    submitMutation,
    editPage,
    showErrors,
    completePage,
    reopenPage,
    goBack,
    close,
    submit,
  };
};

export default useWizard;
