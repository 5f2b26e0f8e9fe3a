import { scaleBarFor } from './geometry';
import { drawStack, stackPins } from './pinStacks';

const pin = (id: string, lng: number) => ({
  id,
  point: { lat: -16.8, lng },
  text: '$30',
  label: id,
});

it('reaches each of the caregivers who share a point, press by press', () => {
  const [stack] = stackPins([pin('a', 10), pin('b', 10), pin('c', 10)], 0.0001);
  const selections = [drawStack(stack!).selects];
  for (let press = 0; press < 3; press += 1) {
    selections.push(drawStack(stack!, selections.at(-1)).selects);
  }
  expect(selections).toEqual(['a', 'b', 'c', 'a']);
  expect(drawStack(stack!, 'b')).toMatchObject({ badge: '2/3', selected: true });
});

it('stacks neighbours across the antimeridian until zooming in parts them', () => {
  const pins = [pin('east', 179.995), pin('west', -179.995)];
  expect(stackPins(pins, 0.05)).toHaveLength(1);
  expect(stackPins(pins, 0.005)).toHaveLength(2);
});

it('draws a round distance to scale', () => {
  expect(scaleBarFor(0.0625)).toEqual({ text: '5 km', width: 80 });
  expect(scaleBarFor(0.004)).toEqual({ text: '200 m', width: 50 });
});
