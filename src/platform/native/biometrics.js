import ReactNativeBiometrics from 'react-native-biometrics';

// The device passcode is accepted too, so a sensor lockout does not lock the patient out.
const authenticator = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

/** @type {import('../contracts').Biometrics} */
export const biometrics = {
  checkAvailability: async () => {
    const { available } = await authenticator.isSensorAvailable();
    return available;
  },

  authenticate: async ({ title, cancelLabel }) => {
    try {
      const { success } = await authenticator.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
      });
      return success;
    } catch {
      // The library rejects after failed attempts and when the system closes the prompt.
      return false;
    }
  },
};
