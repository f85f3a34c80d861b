import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

const MARKER_FILE_NAME = 'firebase.dev.json';

function findProjectRoot(directory: string): string {
  if (existsSync(join(directory, MARKER_FILE_NAME))) return directory;
  if (directory === dirname(directory))
    throw new Error(`No parent of ${__dirname} contains ${MARKER_FILE_NAME}`);
  return findProjectRoot(dirname(directory));
}

/** Found by search, because this module also runs from the functions bundle in another directory. */
export const PROJECT_ROOT = findProjectRoot(__dirname);
