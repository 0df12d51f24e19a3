import { sendRequest } from '../client';
import { cacheAppointment, findCachedAppointment } from './appointments';

/** "Show barcode" has to open promptly in a lobby with a weak signal. */
const LOOKUP_TIMEOUT_MS = 3000;

const fetchRecord = url => sendRequest({ url, timeout: LOOKUP_TIMEOUT_MS });

const fetchAppointment = async (queryClient, appointmentId) => {
  try {
    const appointment = await fetchRecord(`/appointments/${appointmentId}`);
    cacheAppointment(queryClient, appointment);
    return appointment;
  } catch {
    return findCachedAppointment(queryClient, appointmentId);
  }
};

/**
 * Loads what a tapped notification is about. It never rejects: a failure sets `messageError`, and
 * `appointment` then comes from the cache.
 *
 * @returns {Promise<{
 *   message?: import('../schema').MessageResponse,
 *   messageError?: import('../errors').ApiError,
 *   appointment?: import('../schema').AppointmentResponse,
 * }>}
 */
export const fetchTapSubject = async (
  queryClient,
  { messageId, appointmentId },
) => {
  const [messageResult, appointmentResult] = await Promise.allSettled([
    fetchRecord(`/messages/${messageId}`),
    appointmentId ? fetchAppointment(queryClient, appointmentId) : undefined,
  ]);
  return {
    message: messageResult.value,
    messageError: messageResult.reason,
    appointment: appointmentResult.value,
  };
};
