import { completeMention, findTypedAt, mentionsLeftIn, splitByMentions } from './mentions';

const keeper = { id: 'keeper', displayName: 'أمين' };
const cashier = { id: 'cashier', displayName: 'أمين الصندوق' };

test('an @ typed between two words is found where it stands', () => {
  expect(findTypedAt('يا  راجع', 'يا @ راجع')).toBe(3);
});

test('the @ of an email address starts no mention', () => {
  expect(findTypedAt('sales', 'sales@')).toBeUndefined();
});

test('erasing back to an @ starts no mention', () => {
  expect(findTypedAt('@أ', '@')).toBeUndefined();
});

test('the picked name goes in after its @', () => {
  expect(completeMention('يا @ راجع', 3, keeper)).toBe('يا @أمين راجع');
});

test('a name that was erased is no longer mentioned, though a longer one begins with it', () => {
  expect(mentionsLeftIn('@أمين الصندوق راجع', [keeper, cashier])).toEqual(['cashier']);
});

test('a name that was typed and never picked mentions nobody', () => {
  expect(mentionsLeftIn('@أمين راجع', [])).toEqual([]);
});

test('a comment splits into its words and its mentions', () => {
  expect(splitByMentions('يا @أمين راجع', [keeper])).toEqual([
    { text: 'يا ', isMention: false },
    { text: '@أمين', isMention: true },
    { text: ' راجع', isMention: false },
  ]);
});
