// Mutes camera and police alerts in each country that restricts them.

import {
  COUNTRY_NAMES,
  RESTRICTED_COUNTRY_CODES,
  type SupportedCountryCode,
} from '@highbeam/shared';
import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useRuntime } from '../../context/RuntimeContext';
import { useSetting } from '../../hooks/useStores';

export function CountryRulesScreen() {
  const { updateSettings } = useRuntime().services.settings;
  const mutedCodes = useSetting('mutedCountryCodes');

  function setMuted(code: SupportedCountryCode, isMuted: boolean) {
    const otherCodes = mutedCodes.filter(mutedCode => mutedCode !== code);
    updateSettings({
      mutedCountryCodes: isMuted ? [...otherCodes, code] : otherCodes,
    });
  }

  return (
    <ScrollScreen title="Country rules">
      <AppText color="textSecondary">
        These countries restrict, or are reported to restrict, camera warnings
        while driving. This is not legal advice: check the rules where you
        drive.
      </AppText>
      <Section
        title="Mute camera and police alerts in"
        footnote="Traffic, crash and hazard alerts are never muted here."
      >
        <RowGroup>
          {RESTRICTED_COUNTRY_CODES.map(code => (
            <SwitchRow
              key={code}
              title={COUNTRY_NAMES[code]}
              isOn={mutedCodes.includes(code)}
              onChange={isMuted => setMuted(code, isMuted)}
            />
          ))}
        </RowGroup>
      </Section>
      <AppText variant="secondary" color="textSecondary">
        Highbeam does not cover Cyprus, Liechtenstein, North Macedonia,
        Switzerland or Turkey, where camera warnings are reported to be banned.
      </AppText>
    </ScrollScreen>
  );
}
