import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns `[fileName, content]` for each JSON file in `subdirectory` of MATCH_DIRECTORY. */
export function loadJsonFiles(subdirectory) {
  if (!process.env.MATCH_DIRECTORY) {
    throw new Error('MATCH_DIRECTORY is not set. Set it to a directory of match JSON files.');
  }
  const directory = join(process.env.MATCH_DIRECTORY, subdirectory);
  const fileNames = existsSync(directory)
    ? readdirSync(directory).filter((fileName) => fileName.endsWith('.json'))
    : [];
  if (fileNames.length === 0) {
    throw new Error(`${directory} (from MATCH_DIRECTORY) does not exist or has no .json file.`);
  }
  return fileNames.map((fileName) => [
    fileName,
    JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
  ]);
}
