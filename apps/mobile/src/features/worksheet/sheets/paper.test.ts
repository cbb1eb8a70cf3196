import { getDefaultPaperId } from './paper';

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['PH', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('maps the region %s to %s', (regionCode, expectedId) => {
  expect(getDefaultPaperId(regionCode)).toBe(expectedId);
});
