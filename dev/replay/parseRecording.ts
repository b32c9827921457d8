// Parses a recorded drive. It uses no Node API, so it also runs in a browser.

import { z } from 'zod';
import type { Fix } from '../../packages/mobile/src/platform/types';
import { parseGpx } from './parseGpx';
import { fixesSchema, parseJson, validateInput } from './validation';

const recordingSchema = z.object({ fixes: fixesSchema });

/** Accepts GPX, a JSON object with `fixes`, or a JSON array of fixes. */
export function parseRecording(text: string): Fix[] {
  const content = text.trim();
  if (content.startsWith('<')) return parseGpx(content);
  const json = parseJson(content);
  const recording = Array.isArray(json) ? { fixes: json } : json;
  return validateInput(recordingSchema, recording).fixes;
}
