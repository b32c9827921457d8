// Rules that edits of cameras and events share.

import { ServiceError } from '../../errors';
import { stripLinks } from './links';

interface Report {
  createdBy: string | null;
  note: string | null;
}

export function assertOwner(report: Report, userId: string): void {
  if (report.createdBy !== userId) {
    throw new ServiceError(
      'forbidden',
      'You can only change your own reports.'
    );
  }
}

/** Returns the requested values that differ from the stored: none on a resend. */
export function pickChanges<Row extends Report>(
  stored: Row,
  request: Partial<Row>
): Partial<Row> {
  const requested = {
    ...request,
    note: request.note && stripLinks(request.note),
  };
  const changedEntries = Object.entries(requested).filter(
    ([field, value]) =>
      value !== undefined && value !== stored[field as keyof Row]
  );
  return Object.fromEntries(changedEntries) as Partial<Row>;
}

/** Up-votes confirmed the report as it was, so only a note edit keeps them. */
export function shouldClearUpVotes(changes: object): boolean {
  return Object.keys(changes).some(field => field !== 'note');
}
