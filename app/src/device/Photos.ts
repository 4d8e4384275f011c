import type { Bytes } from './Files';

/** Pictures of receipts, as JPEGs small enough to send on a weak signal. */
export interface Photos {
  isCameraDenied(): Promise<boolean>;
  /** Asks for the camera first. Null when the user refuses, or takes no picture. */
  take(): Promise<Bytes | null>;
  shrink(image: Bytes, mediaType: string): Promise<Bytes>;
}
