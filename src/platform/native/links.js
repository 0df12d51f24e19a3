import { Linking, Platform } from 'react-native';

// Parentheses delimit the label of a geo: URL, and encodeURIComponent does not escape them.
const encodeLabel = name =>
  encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

const buildMapsUrl = ({ lat, lng, name }) =>
  Platform.OS === 'ios'
    ? `maps://?ll=${lat},${lng}&q=${encodeLabel(name)}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${encodeLabel(name)})`;

/** @type {import('../contracts').ExternalLinks} */
export const links = {
  openSettings: () => Linking.openSettings(),
  openMaps: destination => Linking.openURL(buildMapsUrl(destination)),
  callPhone: phone => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`),
};
