import type { InferType } from 'yup';
import { limits } from '../limits';
import { exactly, text } from './fields';

export const listQuerySchema = exactly({
  search: text(limits.nameLength),
  cursor: text(2000),
  limit: text(4)
    .matches(/^[1-9]\d*$/, 'notANumber')
    .test('pageSize', 'tooLarge', (limit) => Number(limit ?? 0) <= limits.pageSize),
});
export type ListQuery = InferType<typeof listQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
