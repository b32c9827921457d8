// Defaults that follow from the phone's language and region.

import type { SpeedUnit } from '@highbeam/shared';
import { roadSpeedUnit } from '@rapideditor/country-coder';

/** Both systems ship this voice, so it needs no download. */
export const DEFAULT_VOICE_LANGUAGE_TAG = 'en-US';

const ENGLISH_VOICE_LANGUAGE_TAGS = ['en-AU', 'en-GB', 'en-IE', 'en-ZA'];

export function getRegionSpeedUnit(regionCode: string): SpeedUnit {
  // country-coder has no unit for GB, because its overseas territories differ.
  if (regionCode === 'GB') return 'mph';
  return roadSpeedUnit(regionCode) === 'mph' ? 'mph' : 'kmh';
}

/** Alerts are English text, which a voice for another language mispronounces. */
export function getVoiceLanguageTag(languageTag: string): string {
  return ENGLISH_VOICE_LANGUAGE_TAGS.includes(languageTag)
    ? languageTag
    : DEFAULT_VOICE_LANGUAGE_TAG;
}
