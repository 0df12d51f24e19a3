import { parseCoordinates } from '../../src/utils/coordinates';

it.each([
  '37.77045, -122.4444',
  ' (37.77045,-122.44440)\n',
  '37.77045 -122.4444',
  '\u202D37.77045,\u00A0\u2212122.4444\u202C',
  '37,77045, -122,4444',
  '37,77045; -122,4444',
  '37.77045° N, 122.44440° W',
  'n 37.77045 w 122.4444',
  `37°46'13.62"N 122°26'39.84"W`,
  '37° 46′ 13.62″ N, 122° 26′ 39.84″ W',
  '37°46’13.62”N 122°26’39.84”W',
  "N 37° 46.227' W 122° 26.664'",
  'geo:37.77045,-122.4444?z=16',
  'https://www.google.com/maps/@37.77045,-122.4444,17z',
  'google.com/maps/place/Clinic/@37.7,-122.4,17z/data=!3d37.77045!4d-122.4444',
  'https://maps.apple.com/?ll=37.77045,-122.4444&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=37.77045%2C-122.4444',
  'https://www.openstreetmap.org/?mlat=37.77045&mlon=-122.4444#map=12/37.7/-122.4',
  'https://www.openstreetmap.org/#map=19/37.77045/-122.44440',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({
    coordinates: { lat: 37.77045, lng: -122.4444 },
  });
});

it('reads the southern and eastern hemispheres', () => {
  expect(parseCoordinates('33.8568° S, 151.2153° E')).toEqual({
    coordinates: { lat: -33.8568, lng: 151.2153 },
  });
});

it.each([
  ['', 'unreadable'],
  ['37.77045', 'unreadable'],
  ['37,77', 'unreadable'],
  ['1268 Haight Street', 'unreadable'],
  ['https://maps.app.goo.gl/Xy12abCD', 'linkWithoutCoordinates'],
  ['-122.4444, 37.77045', 'outOfRange'],
  ['37.77045, -222.4444', 'outOfRange'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseCoordinates(text)).toEqual({ errorCode });
});
