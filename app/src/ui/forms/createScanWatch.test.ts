import { createScanWatch } from './createScanWatch';

const SCANNER_MS = 10;
const THUMB_MS = 200;

function focusField(selected) {
  let time = 0;
  let typed = '';
  const watch = createScanWatch(() => new Date(time));
  watch.start();
  return {
    type(keys, msPerKey) {
      time += 1000;
      for (const key of keys) {
        watch.noteKey(typed || selected);
        typed += key;
        time += msPerKey;
      }
    },
    enter: () => watch.end(typed || selected),
  };
}

test('a code scanned after a typed quantity is told apart from it', () => {
  const field = focusField('1');

  field.type('12', THUMB_MS);
  field.type('6281000000014', SCANNER_MS);

  expect(field.enter()).toEqual({ textBefore: '12', code: '6281000000014' });
});

test('a code scanned over the selected quantity keeps its first digit', () => {
  const field = focusField('6');

  field.type('6281000000014', SCANNER_MS);

  expect(field.enter()).toEqual({ textBefore: '6', code: '6281000000014' });
});

test('a long amount typed by hand is no scan', () => {
  const field = focusField('');

  field.type('12500000', THUMB_MS);

  expect(field.enter()).toBeUndefined();
});

test('a short amount is no scan, however quickly it is typed', () => {
  const field = focusField('');

  field.type('1000', SCANNER_MS);

  expect(field.enter()).toBeUndefined();
});
