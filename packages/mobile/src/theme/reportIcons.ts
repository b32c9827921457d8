// The icon and colour of each report type, shared by views and marker images.

import type { ReportType } from '@highbeam/shared';
import { fixedColors } from './theme';

interface ReportIconStyle {
  background: string;
  foreground: string;
  /** SVG path data on a 24 by 24 grid, drawn with a 2-unit round stroke. */
  path: string;
}

const { white, ink } = fixedColors;

export const REPORT_ICONS: Record<ReportType, ReportIconStyle> = {
  fixed: {
    background: '#D5281E',
    foreground: white,
    path: 'M6 3h12a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM7.5 9a2.7 2.7 0 1 0 5.4 0 2.7 2.7 0 0 0-5.4 0zM16.5 6.6v.8M12 15v6M8 21h8',
  },
  mobile: {
    background: '#7436D9',
    foreground: white,
    path: 'M6.5 3h7A1.5 1.5 0 0 1 15 4.5v5a1.5 1.5 0 0 1-1.5 1.5h-7A1.5 1.5 0 0 1 5 9.5v-5A1.5 1.5 0 0 1 6.5 3zM15 6l5-2v6l-5-2M11 11v10M11 13l-5.5 8M11 13l5.5 8',
  },
  redlight: {
    background: '#C01A68',
    foreground: white,
    path: 'M10.5 2h3a3 3 0 0 1 3 3v14a3 3 0 0 1-3 3h-3a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3zM11.2 6.8a.8.8 0 1 0 1.6 0 .8.8 0 0 0-1.6 0zM11.2 12a.8.8 0 1 0 1.6 0 .8.8 0 0 0-1.6 0zM11.2 17.2a.8.8 0 1 0 1.6 0 .8.8 0 0 0-1.6 0zM4 6l3.5 2M20 6l-3.5 2M4 13l3.5 2M20 13l-3.5 2',
  },
  average: {
    background: '#0B7A85',
    foreground: white,
    path: 'M3 15v6M21 15v6M3 18h18M5.7 13a7 7 0 1 1 12.6 0M12 11.5l2.8-4',
  },
  radar: {
    background: '#4A5578',
    foreground: white,
    path: 'M11 12a1 1 0 1 0 2 0 1 1 0 0 0-2 0zM8.2 8.2a5.4 5.4 0 0 0 0 7.6M15.8 8.2a5.4 5.4 0 0 1 0 7.6M5 5a10 10 0 0 0 0 14M19 5a10 10 0 0 1 0 14',
  },
  police: {
    background: '#1546B8',
    foreground: white,
    path: 'M5.5 13 2.5 8.5 12 3.5l9.5 5-3 4.5zM5.5 13v3h13v-3M5.5 16c1 3 3.5 4.5 6.5 4.5s5.5-1.5 6.5-4.5M12 8.2v1',
  },
  traffic: {
    background: '#C8500A',
    foreground: white,
    path: 'M2.5 21v-6.5L4.5 9.5h9l2 5V21M2.5 14.5h13M2.5 19h13M9.5 6l1-2.5h9l2 5V15M17 8.5h4.5M19 13h2.5',
  },
  crash: {
    background: '#8F1D24',
    foreground: white,
    path: 'm12 2.5 2.2 5.3 5.6-2.3-2.5 5.3 4.7 3-5.5 1 .7 6-5-3.6L8 21.5l-.2-6-5.8-.7 4.6-3.7L3.8 6l5.8 1.9z',
  },
  hazard: {
    background: '#FFCC00',
    foreground: ink,
    path: 'M12 3 2.5 19.5h19zM12 9.5v4M12 16.5v.1',
  },
};
