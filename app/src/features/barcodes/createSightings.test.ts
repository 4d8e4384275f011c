import { createSightings } from './createSightings';

/** Each frame is a time in milliseconds and the code in view. */
function scansIn(frames) {
  let now;
  const isNewScan = createSightings(() => now);
  return frames.filter(([time, code]) => {
    now = new Date(time);
    return isNewScan(code);
  }).length;
}

test('a package held in view is one scan, however long it stays', () => {
  expect(scansIn([0, 600, 1200, 1800].map((time) => [time, 'A']))).toBe(1);
});

test('a code that left the view and came back is scanned again', () => {
  expect(scansIn([0, 100, 1500].map((time) => [time, 'A']))).toBe(2);
});

test('two packages in view together are one scan each', () => {
  expect(scansIn(['A', 'B', 'A', 'B'].map((code, frame) => [frame * 30, code]))).toBe(2);
});
