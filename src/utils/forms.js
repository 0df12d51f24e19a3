import i18next from '../i18n';
import { isSection } from './answers';

const t = i18next.getFixedT(null, 'forms');

export const countQuestions = questions =>
  questions.filter(question => !isSection(question)).length;

/** Inserts a title item before the first retired form. The API lists retired `forms` last. */
export const buildFormListItems = forms => {
  const firstRetiredForm = forms.find(form => !form.active);
  return forms.flatMap(form =>
    form === firstRetiredForm ? [{ id: 'retired', isTitle: true }, form] : form,
  );
};

/** Returns "Version 2", followed by a questionnaire's `questionCount`. */
export const formatFormDetail = ({ version, questionCount }) =>
  questionCount === undefined
    ? t('version', { version })
    : t('versionAndCount', { version, count: questionCount });

/** `providers` are the clinic's active ones. The audience is a count unless it is one or two of them. */
export const formatAudience = ({ audience, providerIds }, providers = []) => {
  if (audience !== 'providers') {
    return t(`audience.${audience}.label`);
  }
  const names = providers
    .filter(({ id }) => providerIds.includes(id))
    .map(({ displayName }) => displayName);
  return names.length === providerIds.length && names.length <= 2
    ? names.join(', ')
    : t('audience.providerCount', { count: providerIds.length });
};

/**
 * @param {import('../api/schema').ImportNotice[]} notices
 * @returns {{ reason: string, texts: string[] }[]}
 */
export const groupNoticesByReason = notices =>
  Array.from(new Set(notices.map(({ reason }) => reason)), reason => ({
    reason,
    texts: notices
      .filter(notice => notice.reason === reason)
      .map(({ text }) => text),
  }));
