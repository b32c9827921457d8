// An icon in the current text colour.

import battery from 'lucide-static/icons/battery-full.svg';
import bell from 'lucide-static/icons/bell.svg';
import clipboard from 'lucide-static/icons/clipboard.svg';
import lock from 'lucide-static/icons/lock.svg';
import unlock from 'lucide-static/icons/lock-open.svg';
import moon from 'lucide-static/icons/moon.svg';
import chime from 'lucide-static/icons/music-2.svg';
import handoff from 'lucide-static/icons/navigation.svg';
import pause from 'lucide-static/icons/pause.svg';
import airplane from 'lucide-static/icons/plane.svg';
import play from 'lucide-static/icons/play.svg';
import restart from 'lucide-static/icons/power.svg';
import rotate from 'lucide-static/icons/rotate-cw-square.svg';
import route from 'lucide-static/icons/route.svg';
import share from 'lucide-static/icons/share.svg';
import signal from 'lucide-static/icons/signal.svg';
import sun from 'lucide-static/icons/sun.svg';
import upload from 'lucide-static/icons/upload.svg';
import volume from 'lucide-static/icons/volume-2.svg';
import volumeOff from 'lucide-static/icons/volume-x.svg';
import wifi from 'lucide-static/icons/wifi.svg';

const ICON_URLS = {
  airplane,
  battery,
  bell,
  chime,
  clipboard,
  handoff,
  lock,
  moon,
  pause,
  play,
  restart,
  rotate,
  route,
  share,
  signal,
  sun,
  unlock,
  upload,
  volume,
  volumeOff,
  wifi,
};

export type IconName = keyof typeof ICON_URLS;

export function Icon({ name }: { name: IconName }) {
  return (
    <span className="icon" style={{ maskImage: `url("${ICON_URLS[name]}")` }} />
  );
}
