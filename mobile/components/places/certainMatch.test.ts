import { certainMatch } from './certainMatch';

const place = (label: string) => ({
  label,
  name: label.split(',')[0]!,
  lat: 0,
  lng: 0,
  timeZone: 'UTC',
  countryCode: 'XX',
});

it.each([
  ['zur', ['Zürich, Switzerland'], 'Zürich, Switzerland'],
  [' ZURICH ', ['Zürich, Switzerland', 'Zürichberg, Switzerland'], 'Zürich, Switzerland'],
  ['portland maine', ['Portland, Maine', 'Portland, Oregon'], 'Portland, Maine'],
  ['zur', ['Zürich, Switzerland', 'Zürichberg, Switzerland'], undefined],
  ['Springfield', ['Springfield, Missouri', 'Springfield, Illinois'], undefined],
  ['Roma', ['Rome, Italy', 'Roma, Australia'], undefined],
  ['zzqx', [], undefined],
])('Enter on %j among %j picks %s', (typed, labels, picked) => {
  expect(certainMatch(typed, labels.map(place))?.label).toBe(picked);
});
