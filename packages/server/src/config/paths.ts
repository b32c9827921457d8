// Locates the server's own files, in src/ under tsx and in dist/ after a build.

import path from 'node:path';

// The build writes every bundle directly into dist/.
const IS_BUILT = path.extname(import.meta.filename) === '.js';
const ROOT_DIRECTORY = IS_BUILT
  ? import.meta.dirname
  : path.dirname(import.meta.dirname);

/** `relativePath` is relative to src/ and names data that the build copies. */
export function resolveSourcePath(relativePath: string): string {
  return path.join(ROOT_DIRECTORY, relativePath);
}

/** `entryPath` is relative to src/, has no extension and names a build entry. */
export function resolveModulePath(entryPath: string): string {
  return resolveSourcePath(
    IS_BUILT ? `${path.basename(entryPath)}.js` : `${entryPath}.ts`
  );
}
