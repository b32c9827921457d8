// The notice on the first drive in a country that restricts camera warnings.

import {
  COUNTRY_NAMES,
  RESTRICTED_COUNTRY_CODES,
  type SupportedCountryCode,
} from '@highbeam/shared';
import type { DriveContext } from './context';
import { cancelNotification, showNotification } from './platformCalls';

const NOTIFICATION_ID = 'legalNotice';

export function createLegalNotice(context: DriveContext) {
  const { platform, services, store } = context;
  const getSettings = services.settings.store.getState;

  function findUnacknowledgedCountry(): SupportedCountryCode | null {
    const { isActive, countryCode } = store.getState();
    const restrictedCode = RESTRICTED_COUNTRY_CODES.find(
      code => code === countryCode
    );
    if (!isActive || !restrictedCode) return null;
    const { acknowledgedCountryCodes } = getSettings();
    return acknowledgedCountryCodes.includes(restrictedCode)
      ? null
      : restrictedCode;
  }

  function updateNotice(): void {
    const countryCode = findUnacknowledgedCountry();
    if (countryCode === store.getState().legalNoticeCountryCode) return;
    store.setState({ legalNoticeCountryCode: countryCode });
    if (!countryCode) {
      cancelNotification(context, NOTIFICATION_ID);
    } else if (!platform.lifecycle.isForeground()) {
      showNotification(context, {
        id: NOTIFICATION_ID,
        channel: 'prompts',
        title: `Camera warnings in ${COUNTRY_NAMES[countryCode]}`,
        body: 'Their use is reported to be restricted here. Open Highbeam to mute them.',
      });
    }
  }

  function answerNotice(shouldMute: boolean): void {
    const countryCode = store.getState().legalNoticeCountryCode;
    if (!countryCode) return;
    const { acknowledgedCountryCodes, mutedCountryCodes } = getSettings();
    const otherMutedCodes = mutedCountryCodes.filter(
      code => code !== countryCode
    );
    services.settings.updateSettings({
      acknowledgedCountryCodes: [...acknowledgedCountryCodes, countryCode],
      mutedCountryCodes: shouldMute
        ? [...otherMutedCodes, countryCode]
        : otherMutedCodes,
    });
  }

  store.subscribe(updateNotice);
  services.settings.store.subscribe(updateNotice);

  return { answerNotice };
}
