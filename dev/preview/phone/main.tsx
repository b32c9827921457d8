// The phone page's entry point: hands the browser platform to the app.

import { createRoot } from 'react-dom/client';
import { App } from '../../../packages/mobile/App';
import { PhoneContext } from '../controls/PhoneContext';
import { fetchRegion } from '../devClient';
import { SystemUi } from '../system/SystemUi';
import { startPhone } from './startPhone';
import './phone.css';

const phone = startPhone(await fetchRegion());
window.phone = phone;
window.frameElement?.dispatchEvent(new Event('phonestart'));

createRoot(document.getElementById('app')!).render(
  <App runtime={phone.runtime} />
);
createRoot(document.getElementById('system')!).render(
  <PhoneContext value={{ phone, runtime: await phone.runtime }}>
    <SystemUi />
  </PhoneContext>
);
