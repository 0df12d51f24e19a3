// `formType` is 'questionnaire' or 'consent'.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';
import usePagedQuery from '../usePagedQuery';

const ROOT_URLS = {
  questionnaire: '/staff/questionnaires',
  consent: '/staff/consent-forms',
};

const getListKey = formType => [...queryKeys.forms, formType];
const getDetailKey = (formType, formId) => [...getListKey(formType), formId];
const getDetailUrl = (formType, formId) => `${ROOT_URLS[formType]}/${formId}`;

/** Data: {@link import('../schema').QuestionnairePage} or {@link import('../schema').ConsentFormPage}. */
export const useFormsQuery = formType =>
  usePagedQuery({ queryKey: getListKey(formType), url: ROOT_URLS[formType] });

/**
 * Loads nothing without `formId`. Data: {@link import('../schema').QuestionnaireResponse} or
 * {@link import('../schema').ConsentFormResponse}.
 */
export const useFormQuery = (formType, formId) =>
  useQuery({
    queryKey: getDetailKey(formType, formId),
    queryFn: () => sendRequest({ url: getDetailUrl(formType, formId) }),
    enabled: Boolean(formId),
  });

/**
 * Updates the form `formId`, or creates one without it. Variables:
 * {@link import('../schema').QuestionnaireRequest} or {@link import('../schema').ConsentFormRequest}.
 */
export const useSaveFormMutation = (formType, formId) => {
  const queryClient = useQueryClient();
  return useApiMutation({
    buildRequest: data =>
      formId
        ? { method: 'PUT', url: getDetailUrl(formType, formId), data }
        : { url: ROOT_URLS[formType], data },
    invalidates: [getListKey(formType)],
    onSuccess: form =>
      queryClient.setQueryData(getDetailKey(formType, form.id), form),
  });
};

/** Variables: a file from the document picker. Data: {@link import('../schema').ImportPreview}. */
export const useImportQuestionnaireMutation = () =>
  useApiMutation({
    buildRequest: file => ({
      url: `${ROOT_URLS.questionnaire}/import`,
      data: file.content,
      headers: { 'Content-Type': 'application/json' },
      // axios does not recognize React Native's Blob, and would serialize its metadata as JSON.
      transformRequest: content => content,
    }),
  });
