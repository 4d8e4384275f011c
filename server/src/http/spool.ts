import { randomUUID } from 'node:crypto';
import { closeSync, createReadStream, fstatSync, openSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { FileAnswer } from './fileAnswer';

/** A file that waits on the disk, so that a slow download holds no memory, thread or transaction. */
export interface SpooledFile {
  mediaType: string;
  descriptor: number;
}

export function spool({ mediaType, parts }: FileAnswer, folder: string): SpooledFile {
  const name = path.join(folder, `.spool-${randomUUID()}`);
  const descriptor = openSync(name, 'w+');
  // With no name, its space is freed when it is closed, however the process ends.
  rmSync(name);
  try {
    for (const part of parts) writeFileSync(descriptor, part);
    return { mediaType, descriptor };
  } catch (error) {
    closeSync(descriptor);
    throw error;
  }
}

/** Closes the file, whether or not all of it was taken. */
export function sendSpooled(
  { mediaType, descriptor }: SpooledFile,
  response: Response,
): Promise<void> {
  const { size } = fstatSync(descriptor);
  response.attachment().type(mediaType).set('Content-Length', String(size));
  return pipeline(createReadStream('', { fd: descriptor, start: 0 }), response);
}
