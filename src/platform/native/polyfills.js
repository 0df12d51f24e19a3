import 'react-native-get-random-values';

// @date-fns/tz reads offsets with `timeZoneName: 'longOffset'`, which Hermes does not implement on
// every system. Each import depends on those above it. The polyfill's default time zone is UTC.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
