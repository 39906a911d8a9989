import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the text of each JavaScript file under `directory`. */
export function readSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Returns the first capture group of each match of `pattern` under `directory`. */
export function listSourceMatches(directory, pattern) {
  const source = readSourceFiles(directory).join('\n');
  return Array.from(source.matchAll(pattern), (match) => match[1]);
}
