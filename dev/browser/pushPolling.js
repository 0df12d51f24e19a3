const POLL_INTERVAL_MS = 500;

/** Delivers the payloads that the development server's push sender holds for this device. */
export const startPushPolling = ({ platform, store, deliverPush }) => {
  const fetchPushes = async () => {
    const { pushToken, isOnline } = store.getState();
    if (pushToken && isOnline) {
      const response = await fetch(
        `${platform.apiUrl}/dev/pushes?token=${pushToken}`,
      );
      const { items } = await response.json();
      items.forEach(deliverPush);
    }
  };
  // A poll fails while the server restarts, and the next one repeats it.
  setInterval(() => fetchPushes().catch(() => {}), POLL_INTERVAL_MS);
};
