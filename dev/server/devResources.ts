// What the dev server adds under /dev/ for the simulator. Browser-safe.

import type { LatLng } from '@highbeam/shared';
import type { MailMessage } from '../../packages/server/src/services/mail/mailer';
import type { Region } from '../region/types';

export const DEV_PATHS = {
  region: '/dev/region',
  baseMap: '/dev/base-map',
  inbox: '/dev/inbox',
};

export interface PreviewRegion extends Pick<
  Region,
  'name' | 'center' | 'isPracticeTown' | 'drives'
> {
  /** Differs for each database, and namespaces the phone's storage. */
  id: string;
  isSeeded: boolean;
  tunnelLines: LatLng[][];
}

export interface InboxMessage extends MailMessage {
  id: number;
  sentAtMs: number;
}
