import { promisify } from 'node:util';
import { limits } from '@mizan/domain/limits';
import { json, type Request, type Response } from 'express';
import { tidyJson } from './tidyJson';

const parseJson = promisify(json({ limit: limits.bodyBytes }));

/** Called once the token is checked, so that a stranger's body is never parsed. */
export async function readJson(request: Request, response: Response): Promise<void> {
  await parseJson(request, response);
  tidyJson(request.body);
}
