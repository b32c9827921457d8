// The error type of the region import.

/** An import failure whose message tells the operator the cause and the fix. */
export class RegionImportError extends Error {
  override name = 'RegionImportError';
}

export function createUnreadableFileError(
  filePath: string,
  cause: unknown
): RegionImportError {
  return new RegionImportError(
    `${filePath} cannot be read (${(cause as Error).message}).`,
    { cause }
  );
}
