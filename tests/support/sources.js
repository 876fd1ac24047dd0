import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { removeDuplicates } from '../../functions/domain/arrays.js';

/** Returns the distinct first capture groups of the global `pattern` in the JavaScript files under `directories`. */
export function findSourceMatches(directories, pattern) {
  const filePaths = directories
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)))
    .filter((filePath) => filePath.endsWith('.js'));
  return removeDuplicates(
    filePaths.flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => match[1])),
  );
}
