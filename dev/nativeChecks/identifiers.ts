// Checks that every source of a shared identifier has the same values.

import { extractMatches, getFileText, type ProjectFiles } from './projectFiles';
import { SHARED_IDENTIFIERS, type IdentifierSource } from './sharedIdentifiers';

/** Returns the distinct values, sorted and joined with commas. */
function readValues(
  files: ProjectFiles,
  [filePath, ...patterns]: IdentifierSource
): string {
  let values = [getFileText(files, filePath)];
  for (const pattern of patterns) {
    values = values.flatMap(text => extractMatches(text, pattern));
  }
  return [...new Set(values)].sort().join(', ');
}

export function checkIdentifiers(files: ProjectFiles): string[] {
  return Object.entries(SHARED_IDENTIFIERS).flatMap(
    ([name, [reference, ...sources]]) => {
      const [referencePath] = reference;
      const expected = readValues(files, reference);
      if (expected === '') return [`${name}: no match in ${referencePath}`];

      return sources.flatMap(source => {
        const [sourcePath] = source;
        const actual = readValues(files, source);
        if (actual === expected) return [];
        return [
          `${name}: ${sourcePath} has [${actual}], but ${referencePath} has [${expected}]`,
        ];
      });
    }
  );
}
