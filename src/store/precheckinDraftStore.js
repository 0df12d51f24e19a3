import { create } from 'zustand';
import { EMPTY_DRAFT, createDraft } from '../utils/precheckinDraft';

/** `drafts` is keyed by appointment ID. It is null until PrecheckinDraftSync has read it. */
export const usePrecheckinDraftStore = create(() => ({ drafts: null }));

export const setDrafts = drafts => usePrecheckinDraftStore.setState({ drafts });

/** Merges `buildChanges(draft)` into the draft of `appointment`, which it creates if needed. */
export const updateDraft = (appointment, buildChanges) => {
  const { drafts } = usePrecheckinDraftStore.getState();
  const draft = drafts[appointment.id] ?? createDraft(appointment);
  setDrafts({
    ...drafts,
    [appointment.id]: { ...draft, ...buildChanges(draft) },
  });
};

export const deleteDraft = appointmentId => {
  const { [appointmentId]: deletedDraft, ...otherDrafts } =
    usePrecheckinDraftStore.getState().drafts;
  setDrafts(otherDrafts);
};

export const hasDraft = appointmentId =>
  Boolean(usePrecheckinDraftStore.getState().drafts?.[appointmentId]);

/** Returns null while the drafts are being read. */
export const useDraft = appointmentId =>
  usePrecheckinDraftStore(
    ({ drafts }) => drafts && (drafts[appointmentId] ?? EMPTY_DRAFT),
  );
