// The error type of the region import.

/** An import failure whose message tells the operator the cause and the fix. */
export class RegionImportError extends Error {
  override name = 'RegionImportError';
}
