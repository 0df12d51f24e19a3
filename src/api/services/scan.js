import { useMutation, useQueryClient } from '@tanstack/react-query';
import { generateRandomHex } from '../../utils/random';
import { sendRequest } from '../client';
import { queryKeys } from '../queryKeys';

// The scans that the server may have committed without the app getting the response. Repeating one
// with its key replays "Arrived", also after other patients have scanned in between.
const unresolvedKeysByCode = new Map();

export const isInvalidCodeError = error => error.status === 422;

const sendScan = async code => {
  const key = unresolvedKeysByCode.get(code) ?? generateRandomHex(16);
  unresolvedKeysByCode.delete(code);
  try {
    return await sendRequest({
      method: 'POST',
      url: '/checkin/scan',
      data: { token: code },
      headers: { 'Idempotency-Key': key },
    });
  } catch (error) {
    if (!isInvalidCodeError(error)) {
      unresolvedKeysByCode.set(code, key);
    }
    throw error;
  }
};

/** Variables: the text of the QR code. Data: {@link import('../schema').ScanResponse}. */
export const useScanMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendScan,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.appointments });
    },
  });
};
