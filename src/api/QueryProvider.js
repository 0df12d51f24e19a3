import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import useEncryptedStorage from '../session/useEncryptedStorage';
import { useSessionUser } from '../store/sessionStore';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

const PersistedQueryProvider = ({ client, children }) => {
  const storage = useEncryptedStorage();
  const [persistOptions] = useState(() => createPersistOptions(storage));

  // Restored data missed the socket events since it was saved, however recent it is.
  const markRestoredDataStale = () =>
    client.invalidateQueries({ refetchType: 'none' });

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      onSuccess={markRestoredDataStale}
    >
      {children}
    </PersistQueryClientProvider>
  );
};

/** Holds the query cache of one session. Only a patient's cache is written to the device. */
const QueryProvider = ({ children }) => {
  const [client] = useState(createQueryClient);
  const isPatient = useSessionUser()?.role === 'patient';
  const Provider = isPatient ? PersistedQueryProvider : QueryClientProvider;

  return <Provider client={client}>{children}</Provider>;
};

export default QueryProvider;
