// Says that the server cannot be reached. Renders nothing while it can.

import { useIsOnline } from '../../hooks/useStores';
import { Banner } from './Banner';
import { CloudOffIcon } from './icons';

export function OfflineBanner({ isFloating }: { isFloating?: boolean }) {
  if (useIsOnline()) return null;
  return (
    <Banner
      icon={CloudOffIcon}
      message="Offline — alerts from saved data"
      isFloating={isFloating}
    />
  );
}
