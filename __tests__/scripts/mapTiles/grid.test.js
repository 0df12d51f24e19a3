import { parseLocations } from '../../../scripts/mapTiles/grid';

describe('parseLocations', () => {
  it.each([
    [['37.77,-122.44']],
    [['37.77,', '-122.44']],
    [['37.77, -122.44']],
    [['+37.77', ',', '-122.44']],
  ])('reads %j as one location', commandArguments => {
    expect(parseLocations(commandArguments)).toEqual([
      { lat: 37.77, lng: -122.44 },
    ]);
  });

  it('keeps the order of several locations', () => {
    expect(parseLocations(['-33.87,151.2', '60,25'])).toEqual([
      { lat: -33.87, lng: 151.2 },
      { lat: 60, lng: 25 },
    ]);
  });

  it.each([
    ['37.77', 'is not <lat,lng>'],
    ['37°46′N,122°26′W', 'is not <lat,lng>'],
    ['-122.44,37.77', 'lat comes first'],
  ])('rejects %s and names the cause', (location, expectedMessage) => {
    expect(() => parseLocations([location])).toThrow(expectedMessage);
  });
});
