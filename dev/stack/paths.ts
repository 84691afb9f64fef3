import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache');

/** Creates a unique directory inside the checkout, from which Node resolves its node_modules. */
export async function createRunDirectory(prefix: string): Promise<string> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  return mkdtemp(path.join(CACHE_DIRECTORY, `${prefix}-`));
}
