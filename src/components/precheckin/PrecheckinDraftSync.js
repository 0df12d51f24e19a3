import { useEffect } from 'react';
import i18next from '../../i18n';
import { createIncrementalItem } from '../../session/incrementalItem';
import useEncryptedStorage from '../../session/useEncryptedStorage';
import {
  setDrafts,
  usePrecheckinDraftStore,
} from '../../store/precheckinDraftStore';
import { enqueueToast } from '../../store/toastStore';
import ObsoleteDraftRemover from './ObsoleteDraftRemover';

const STORAGE_KEY = 'precheckinDrafts';

const writeDrafts = (item, drafts) =>
  item.writeValue(Object.keys(drafts).length > 0 ? drafts : null);

const reportWriteFailure = () =>
  enqueueToast({
    message: i18next.t('precheckin:draftNotSaved'),
    icon: 'alert-circle-outline',
  });

/** Loads the drafts from `storage` and saves each change. Returns the function that stops it. */
const connectDraftStore = storage => {
  const item = createIncrementalItem(storage, STORAGE_KEY);
  let isConnected = true;

  const unsubscribe = usePrecheckinDraftStore.subscribe((state, previous) => {
    if (previous.drafts) {
      writeDrafts(item, state.drafts).catch(reportWriteFailure);
    }
  });
  item.readValue().then(drafts => {
    if (isConnected) {
      setDrafts(drafts ?? {});
    }
  });

  return () => {
    isConnected = false;
    unsubscribe();
    setDrafts(null);
  };
};

/** Keeps the signed-in patient's drafts in encrypted storage until they are obsolete. */
const PrecheckinDraftSync = () => {
  const storage = useEncryptedStorage();
  const drafts = usePrecheckinDraftStore(state => state.drafts);

  useEffect(() => connectDraftStore(storage), [storage]);

  return Object.entries(drafts ?? {}).map(([appointmentId, draft]) => (
    <ObsoleteDraftRemover
      key={appointmentId}
      appointmentId={appointmentId}
      draft={draft}
    />
  ));
};

export default PrecheckinDraftSync;
