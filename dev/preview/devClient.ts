// Reads the dev server's own resources from the browser.

import axios from 'axios';
import {
  DEV_PATHS,
  type InboxMessage,
  type PreviewRegion,
} from '../server/devResources';

export async function fetchRegion(): Promise<PreviewRegion> {
  return (await axios.get<PreviewRegion>(DEV_PATHS.region)).data;
}

export async function fetchInbox(): Promise<InboxMessage[]> {
  return (await axios.get<InboxMessage[]>(DEV_PATHS.inbox)).data;
}
