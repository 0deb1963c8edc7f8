import fc from 'fast-check';
import {
  framingOf,
  photoRect,
  reframed,
  spotUnder,
  WHOLE_PHOTO,
} from '../framing';

const between = (min: number, max: number) =>
  fc.double({min, max, noNaN: true});
const frames = fc.record({width: between(50, 800), height: between(50, 800)});

test('a small subject is enlarged, in the middle of its frame', () => {
  const frame = {width: 100, height: 100};
  const box = {x: 0.6, y: 0.2, width: 0.15, height: 0.2};
  const rect = photoRect(frame, 4 / 3, framingOf(frame, 4 / 3, box));
  const middle = spotUnder({x: 50, y: 50}, rect);
  expect(middle.x).toBeCloseTo(0.675);
  expect(middle.y).toBeCloseTo(0.3);
  expect(rect.width * box.width).toBeCloseTo(80);
});

test('any subject is whole in any frame', () => {
  const side = fc.tuple(between(0, 1), between(0, 1));
  fc.assert(
    fc.property(
      frames,
      between(0.3, 3),
      side,
      side,
      (frame, aspect, xs, ys) => {
        const [x, y] = [Math.min(...xs), Math.min(...ys)];
        const box = {
          x,
          y,
          width: Math.max(...xs) - x,
          height: Math.max(...ys) - y,
        };
        const rect = photoRect(frame, aspect, framingOf(frame, aspect, box));
        const first = spotUnder({x: 0, y: 0}, rect);
        const last = spotUnder({x: frame.width, y: frame.height}, rect);
        const margins = [
          x - first.x,
          y - first.y,
          last.x - x - box.width,
          last.y - y - box.height,
        ];
        expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
      },
    ),
    {seed: 1},
  );
});

test('zooming holds the spot under the fingers, and dragging stops at the edge', () => {
  const frame = {width: 400, height: 300};
  const from = {x: 100, y: 225};
  const zoomed = reframed(frame, 4 / 3, WHOLE_PHOTO, {from, scale: 3});
  const held = spotUnder(from, photoRect(frame, 4 / 3, zoomed));
  expect(held.x).toBeCloseTo(0.25);
  expect(held.y).toBeCloseTo(0.75);

  const dragged = reframed(frame, 4 / 3, zoomed, {
    from,
    to: {x: 5000, y: 5000},
  });
  expect(photoRect(frame, 4 / 3, dragged)).toMatchObject({left: 0, top: 0});
});
