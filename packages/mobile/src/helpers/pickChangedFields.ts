/** Returns the fields of `edited` whose values differ from those of `original`. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in edited) {
    if (edited[field] !== original[field]) changes[field] = edited[field];
  }
  return changes;
}
