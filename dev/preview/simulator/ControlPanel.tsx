// The left sidebar: the first-alert button, and the controls in three tabs.

import { useState } from 'react';
import { buildLogoSvg } from '../../assets/logo';
import { Icon } from '../controls/Icon';
import { usePhone } from '../controls/PhoneContext';
import { SegmentedControl } from '../controls/SegmentedControl';
import { DriveSection } from './DriveSection';
import { playFirstAlert } from './driveActions';
import { GpsSection } from './GpsSection';
import { InboxSection } from './InboxSection';
import { LoginSection } from './LoginSection';
import { PhoneSections } from './PhoneSections';

const LOGO_SVG = buildLogoSvg({ size: 44, margin: 7 });
const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`;
const TAB_LABELS = { drive: 'Drive', phone: 'Phone', accounts: 'Accounts' };

export function ControlPanel() {
  const runningPhone = usePhone();
  const { region } = runningPhone.phone;
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('drive');

  return (
    <>
      <div className="section">
        <div className="brand">
          <img src={LOGO_URL} alt="" />
          <div>
            <h1>Highbeam simulator</h1>
            <p className="secondary">
              {region.name}
              {region.isPracticeTown && ', the practice town'}
            </p>
          </div>
        </div>
        {region.isSeeded && region.drives.length > 0 ? (
          <button
            className="button primary large"
            onClick={() => playFirstAlert(runningPhone)}
          >
            <Icon name="volume" />
            Hear a first alert
          </button>
        ) : (
          <p className="notice">
            This region starts with no cameras. Report one in the app, then
            drive past it.
          </p>
        )}
        <SegmentedControl
          label="Controls"
          isLabelHidden
          options={TAB_LABELS}
          value={tab}
          onChange={setTab}
        />
      </div>
      {tab === 'drive' && (
        <>
          <DriveSection />
          <GpsSection />
        </>
      )}
      {tab === 'phone' && <PhoneSections />}
      {tab === 'accounts' && (
        <>
          {region.isSeeded && <LoginSection />}
          <InboxSection />
        </>
      )}
    </>
  );
}
