import type { InferType } from 'yup';
import { limits } from '../limits';
import { exactly, text } from './fields';

export const addressSchema = exactly({
  street: text(limits.nameLength),
  buildingNumber: text(10),
  district: text(limits.nameLength),
  city: text(limits.nameLength),
  postcode: text(10),
});
export type Address = InferType<typeof addressSchema>;
