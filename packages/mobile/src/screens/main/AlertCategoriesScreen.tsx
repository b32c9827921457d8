// Switches alerts on or off for each report type.

import {
  CAMERA_TYPES,
  EVENT_TYPES,
  REPORT_TYPES,
  type ReportType,
} from '@highbeam/shared';
import { ReportIcon } from '../../components/common/ReportIcon';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useRuntime } from '../../context/RuntimeContext';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import { useSetting } from '../../hooks/useStores';

export function AlertCategoriesScreen() {
  const { updateSettings } = useRuntime().services.settings;
  const categories = useSetting('categories');

  function setCategory(changedType: ReportType, isOn: boolean) {
    updateSettings({
      categories: REPORT_TYPES.filter(type =>
        type === changedType ? isOn : categories.includes(type)
      ),
    });
  }

  function renderSwitch(type: ReportType) {
    return (
      <SwitchRow
        key={type}
        leading={<ReportIcon type={type} size={32} />}
        title={REPORT_TYPE_LABELS[type]}
        isOn={categories.includes(type)}
        onChange={isOn => setCategory(type, isOn)}
      />
    );
  }

  return (
    <ScrollScreen title="Alert categories">
      <Section title="Cameras">
        <RowGroup>{CAMERA_TYPES.map(renderSwitch)}</RowGroup>
      </Section>
      <Section
        title="Road events"
        footnote="A category that is off gives no alerts or speed warnings. Its pins stay on the map."
      >
        <RowGroup>{EVENT_TYPES.map(renderSwitch)}</RowGroup>
      </Section>
    </ScrollScreen>
  );
}
