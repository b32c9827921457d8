// The settings for units and theme.

import { SPEED_UNITS } from '@highbeam/shared';
import { useRuntime } from '../../context/RuntimeContext';
import { SPEED_UNIT_LABELS } from '../../helpers/format';
import { useSetting } from '../../hooks/useStores';
import { ChipGroup } from '../common/ChipGroup';
import { Section } from '../common/Section';

const UNIT_OPTIONS = SPEED_UNITS.map(value => ({
  value,
  label: SPEED_UNIT_LABELS[value],
}));
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySections() {
  const { updateSettings } = useRuntime().services.settings;
  const selectedUnits = useSetting('units');
  const selectedTheme = useSetting('theme');
  return (
    <>
      <Section title="Units">
        <ChipGroup
          label="Units"
          options={UNIT_OPTIONS}
          selectedValue={selectedUnits}
          onSelect={units => updateSettings({ units })}
        />
      </Section>
      <Section title="Theme">
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          selectedValue={selectedTheme}
          onSelect={theme => updateSettings({ theme })}
        />
      </Section>
    </>
  );
}
