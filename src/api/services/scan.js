import { useMutation, useQueryClient } from '@tanstack/react-query';
import useEncryptedStorage from '../../session/useEncryptedStorage';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';
import { removeUnresolvedScan, storeUnresolvedScan } from '../unresolvedScans';

export const isInvalidCodeError = error => error.status === 422;

const sendScan = async (storage, code) => {
  const key = await storeUnresolvedScan(storage, code);
  try {
    const arrival = await sendRequest({
      method: 'POST',
      url: '/checkin/scan',
      data: { token: code },
      headers: { 'Idempotency-Key': key },
    });
    await removeUnresolvedScan(storage, code);
    return arrival;
  } catch (error) {
    if (isInvalidCodeError(error)) {
      await removeUnresolvedScan(storage, code);
    }
    throw error;
  }
};

/** Variables: the text of the QR code. Data: {@link import('../schema').ScanResponse}. */
export const useScanMutation = () => {
  const queryClient = useQueryClient();
  const storage = useEncryptedStorage();
  return useMutation({
    mutationFn: code => sendScan(storage, code),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.appointments });
    },
  });
};
