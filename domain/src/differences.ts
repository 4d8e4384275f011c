/** Words what was counted less what was expected, so that nobody has to read a sign. */
export function differenceText(difference: number, write: (size: number) => string): string {
  if (difference === 0) return 'مطابق';
  return `${difference < 0 ? 'عجز' : 'زيادة'} ${write(Math.abs(difference))}`;
}
