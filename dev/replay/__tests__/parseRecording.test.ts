import { describe, expect, it } from 'vitest';
import { parseRecording } from '../parseRecording';

const NO_READINGS = { speedMps: null, headingDeg: null, accuracyM: null };
const EXPECTED_FIXES = [
  { t: 0, lat: 52.1, lng: 5.1, ...NO_READINGS },
  { t: 1500, lat: 52.2, lng: -5.2, ...NO_READINGS },
];

function buildGpx(extraElements = '') {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:ns3="urn:vendor">
<metadata><time>2020-01-01T00:00:00Z</time></metadata>
<trk><trkseg>
<trkpt lat="52.1" lon="5.1"><time>2026-05-01T08:30:00Z</time>${extraElements}</trkpt>
</trkseg><trkseg>
<trkpt lat="52.2" lon="-5.2"><time>2026-05-01T10:30:01.5+02:00</time></trkpt>
</trkseg></trk></gpx>`;
}

describe('parseRecording', () => {
  const positions = EXPECTED_FIXES.map(({ t, lat, lng }) => ({ t, lat, lng }));

  it.each([
    ['GPX with several segments', buildGpx()],
    [
      'GPX with a byte order mark and CRLF',
      `\uFEFF${buildGpx().replaceAll('\n', '\r\n')}`,
    ],
    [
      'GPX with a time that has no offset',
      buildGpx().replace('08:30:00Z', '08:30:00'),
    ],
    ['a JSON object', JSON.stringify({ source: 'phone', fixes: positions })],
    ['a JSON array', JSON.stringify(positions)],
  ])('reads %s', (_, text) => {
    expect(parseRecording(text)).toEqual(EXPECTED_FIXES);
  });

  it.each([
    ['GPX 1.0', '<speed>13.5</speed><course>0</course>'],
    [
      'an extension',
      '<extensions><ns3:speed>13.5</ns3:speed><ns3:course>0</ns3:course></extensions>',
    ],
  ])('reads speed and course from %s', (_, elements) => {
    expect(parseRecording(buildGpx(elements))[0]).toMatchObject({
      speedMps: 13.5,
      headingDeg: 0,
    });
  });

  it.each([
    ['the file is empty', '\n'],
    ['invalid JSON', 't,lat,lng'],
    ['invalid XML', buildGpx().slice(0, -20)],
    ['trkpt: expected a GPX track', '<gpx><wpt lat="1" lon="2"/></gpx>'],
    [
      'trkpt[0].time: expected an ISO 8601 time',
      '<gpx><trkpt lat="1" lon="2"/></gpx>',
    ],
    [
      'trkpt[1].lat: expected a decimal number',
      buildGpx().replace('52.2', '52,2'),
    ],
    ['trkpt[1].lat: missing value', buildGpx().replace('52.2', '')],
    ['fixes: expected at least one fix', '[]'],
    ['fixes[0].lat: Too big', '[{"t":0,"lat":91,"lng":0}]'],
  ])('rejects a file with "%s"', (message, text) => {
    expect(() => parseRecording(text)).toThrow(message);
  });
});
