// The Highbeam logo: the dashboard's high-beam symbol, as SVG path data.

const LAMP_PATH =
  'M13,6 C18,6 21.5,8.6 21.5,12 C21.5,15.4 18,18 13,18 C11.7,14.2 11.7,9.8 13,6 Z';
const BEAMS_PATH =
  'M2.5,6.75 H8.5 M2.5,10.25 H8.5 M2.5,13.75 H8.5 M2.5,17.25 H8.5';

export const LOGO_PATH = `${LAMP_PATH} ${BEAMS_PATH}`;
export const LOGO_SIZE = 24;
export const LOGO_STROKE_WIDTH = 1.9;
