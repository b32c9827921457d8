// The phone's network, permissions, operating system and links.

import { PermissionControls } from '../controls/PermissionControls';
import { usePhone, usePhoneState } from '../controls/PhoneContext';
import { SegmentedControl } from '../controls/SegmentedControl';
import type { NetworkMode } from '../phone/phoneState';
import { Section } from './Section';
import { TextForm } from './TextForm';

const NETWORK_LABELS: Record<NetworkMode, string> = {
  online: 'Online',
  offline: 'Offline',
  serverUnreachable: 'No server',
  socketsBlocked: 'No sockets',
};
const OS_LABELS = { ios: 'iOS', android: 'Android' };
const SUGGESTED_LINKS = [
  'highbeam://drive/start',
  'highbeam://drive/stop',
  'highbeam://invite/',
];

export function PhoneSections() {
  const { store, platform, restartApp, resetPhone } = usePhone().phone;
  const network = usePhoneState(state => state.network);
  const os = usePhoneState(state => state.os);

  function changeOs(nextOs: typeof os) {
    store.setState({ os: nextOs });
    restartApp();
  }

  return (
    <>
      <Section title="Network">
        <SegmentedControl
          label="Network"
          isLabelHidden
          options={NETWORK_LABELS}
          value={network}
          onChange={mode => store.setState({ network: mode })}
        />
      </Section>
      <Section title="Permissions">
        <PermissionControls />
      </Section>
      <Section title="Device">
        <SegmentedControl
          label="Operating system"
          options={OS_LABELS}
          value={os}
          onChange={changeOs}
        />
        <TextForm
          label="Deep link"
          placeholder="highbeam://"
          initialText={SUGGESTED_LINKS[0]}
          suggestions={SUGGESTED_LINKS}
          submitLabel="Open link"
          onSubmit={platform.links.deliverUrl}
        />
        <button className="button destructive" onClick={resetPhone}>
          Reset to a fresh install
        </button>
      </Section>
    </>
  );
}
