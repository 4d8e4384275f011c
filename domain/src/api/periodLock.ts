import type { InferType } from 'yup';
import { day, exactly } from './fields';

/** Null opens every period again. */
export const periodLockSchema = exactly({ lockedThrough: day.nullable().defined('required') });
export type PeriodLock = InferType<typeof periodLockSchema>;
