import type { Colleague } from '@mizan/domain/api/colleagues';

type Named = Pick<Colleague, 'id' | 'displayName'>;

interface BodyPart {
  text: string;
  isMention: boolean;
}

/** Where an @ was just typed at the start of a word. One inside an email address does not count. */
export function findTypedAt(before: string, after: string): number | undefined {
  if (after.length !== before.length + 1) return undefined;
  const index = after.split('').findIndex((letter, at) => letter !== before[at]);
  const startsWord = after.charAt(index - 1).trim() === '';
  return after[index] === '@' && startsWord ? index : undefined;
}

/** Writes the name after the @ at that index. */
export function completeMention(body: string, index: number, { displayName }: Named): string {
  return `${body.slice(0, index + 1)}${displayName} ${body.slice(index + 1).trimStart()}`;
}

/** Finds only the users who were picked: a name that is merely typed mentions nobody. */
export function splitByMentions(text: string, picked: Named[]): BodyPart[] {
  // Longest first, since one name can begin with another.
  const [user, ...others] = [...picked].sort((a, b) => b.displayName.length - a.displayName.length);
  if (!user) return [{ text, isMention: false }];

  const mention = { text: `@${user.displayName}`, isMention: true };
  return text
    .split(mention.text)
    .flatMap((between) => [mention, ...splitByMentions(between, others)])
    .slice(1);
}

/** Erasing a picked name takes its mention back. */
export function mentionsLeftIn(text: string, picked: Named[]): string[] {
  const parts = splitByMentions(text, picked).filter((part) => part.isMention);
  return picked
    .filter((user) => parts.some((part) => part.text === `@${user.displayName}`))
    .map(({ id }) => id);
}
