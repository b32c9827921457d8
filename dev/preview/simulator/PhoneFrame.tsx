// The phone page in a phone-sized iframe, scaled down to fit the window.

import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { RunningPhone } from '../controls/PhoneContext';

const SHORT_SIDE_PT = 390;
const LONG_SIDE_PT = 844;
const BEZEL_PT = 12;

interface PhoneFrameProps {
  isLandscape: boolean;
  /** Called after every start of the app. */
  onPhoneStart: (runningPhone: RunningPhone) => void;
  children: ReactNode;
}

export function PhoneFrame({
  isLandscape,
  onPhoneStart,
  children,
}: PhoneFrameProps) {
  const areaRef = useRef<HTMLDivElement>(null);
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [area, setArea] = useState({ width: 0, height: 0 });

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      setArea(entry.contentRect)
    );
    observer.observe(areaRef.current!);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const iframe = iframeRef.current!;
    async function handlePhoneStart() {
      const phone = iframe.contentWindow!.phone!;
      onPhoneStart({ phone, runtime: await phone.runtime });
    }
    iframe.addEventListener('phonestart', handlePhoneStart);
    return () => iframe.removeEventListener('phonestart', handlePhoneStart);
  }, [onPhoneStart]);

  const width = isLandscape ? LONG_SIDE_PT : SHORT_SIDE_PT;
  const height = isLandscape ? SHORT_SIDE_PT : LONG_SIDE_PT;
  const scale = Math.min(
    1,
    area.width / (width + 2 * BEZEL_PT),
    area.height / (height + 2 * BEZEL_PT)
  );

  return (
    <div ref={areaRef} className="phone-area">
      <div
        className="phone-frame"
        data-is-landscape={isLandscape}
        style={{
          width,
          height,
          transform: `translate(-50%, -50%) scale(${scale})`,
        }}
      >
        <iframe ref={iframeRef} title="Phone" src="/phone.html" />
        {children}
      </div>
    </div>
  );
}
