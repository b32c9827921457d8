import { flushPromises } from '../../../test/testClock';
import { driveNorth, getPoint } from '../engine/__tests__/scenario';
import {
  CAMERA_SPEECH,
  deferCalls,
  launchApp,
  launchDrive,
  throwDeviceError,
} from './testDrive';

/** Leaves the camera's message playing, and one about police waiting. */
async function queueTwoMessages(utteranceDurationMs: number, startM = -380) {
  const app = await launchDrive();
  app.platform.server.addEvent(getPoint(0, 10));
  app.platform.speech.utteranceDurationMs = utteranceDurationMs;
  await app.driveBetween(-3000, -2990);
  await app.driveBetween(startM, startM);
  return { ...app, speech: app.platform.speech };
}

describe('voice', () => {
  it('takes the audio, chimes, speaks and gives the audio back', async () => {
    const { platform, driveBetween } = await launchDrive();
    await driveBetween(-415, -385);
    expect(platform.speech.calls).toEqual([
      'acquireAudio',
      'playChime',
      'speakText',
      'releaseAudio',
    ]);
  });

  it('never overlaps messages', async () => {
    const { speech, driveBetween } = await queueTwoMessages(5500);
    await driveBetween(-370, -330);
    expect(speech.calls).toEqual(['acquireAudio', 'playChime', 'speakText']);
  });

  it('uses the distance at the moment of speaking', async () => {
    const { speech, driveBetween } = await queueTwoMessages(5500);
    await driveBetween(-370, -320);
    expect(speech.spokenTexts).toEqual([
      CAMERA_SPEECH,
      'Police reported in 350 metres',
    ]);
  });

  it('drops a message, and its chime, once the target is behind', async () => {
    const { speech, driveBetween } = await queueTwoMessages(5500, -25);
    await driveBetween(-15, 65);
    expect(speech.spokenTexts).toEqual(['Speed camera in 30 metres, limit 50']);
    expect(speech.chimes).toHaveLength(1);
  });

  it('keeps a message whose target leaves the cone on a bend', async () => {
    const { speech, playFixes } = await queueTwoMessages(2500);
    await playFixes(
      driveNorth(-370, {
        speedKmh: 36,
        durationS: 3,
        readings: { headingDeg: 60 },
      })
    );
    expect(speech.spokenTexts).toEqual([
      CAMERA_SPEECH,
      'Police reported in 400 metres',
    ]);
  });

  it('drops a speed warning once the driver has slowed down', async () => {
    const { platform, driveBetween } = await launchDrive();
    platform.speech.utteranceDurationMs = 2500;
    await driveBetween(-430, -390, 72);
    await driveBetween(-380, -320);
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });

  it('stops an utterance that never ends, and plays the next message', async () => {
    const { speech, driveBetween } = await queueTwoMessages(Infinity);
    await driveBetween(-370, -270);
    expect(speech.calls.slice(2)).toEqual([
      'speakText',
      'stopSpeaking',
      'playChime',
      'speakText',
    ]);
  });

  it('empties the queue and gives the audio back when drive mode ends in mid-sentence', async () => {
    const { speech, drive } = await queueTwoMessages(Infinity);
    await drive.stopDrive();
    await flushPromises();
    expect(speech.calls.slice(2)).toEqual([
      'speakText',
      'stopSpeaking',
      'releaseAudio',
    ]);
  });

  it('says nothing when drive mode ends during the chime', async () => {
    const { platform, drive, driveBetween } = await launchDrive();
    const finishChime = deferCalls(platform.speech, 'playChime');
    await driveBetween(-415, -395);
    await drive.stopDrive();
    await finishChime();
    expect(platform.speech.calls).toEqual([
      'acquireAudio',
      'playChime',
      'releaseAudio',
    ]);
  });

  it('gives the audio back when the system cancels the utterance', async () => {
    const { platform, driveBetween } = await launchDrive();
    platform.speech.utteranceDurationMs = Infinity;
    await driveBetween(-415, -395);
    await platform.speech.stopSpeaking();
    await flushPromises();
    expect(platform.speech.calls.at(-1)).toBe('releaseAudio');
  });

  it('gives the audio back when the utterance fails', async () => {
    const { platform, driveBetween } = await launchDrive();
    platform.speech.speakText = async () => throwDeviceError();
    await driveBetween(-415, -395);
    expect(platform.speech.calls.at(-1)).toBe('releaseAudio');
  });

  it('gives back audio focus that arrives after the message', async () => {
    const { platform, driveBetween } = await launchDrive();
    const grantFocus = deferCalls(platform.speech, 'acquireAudio');
    await driveBetween(-415, -355);
    await grantFocus();
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
    expect(platform.speech.hasAudioFocus).toBe(false);
  });

  it('plays one voice test for repeated taps, with drive mode off', async () => {
    const { platform, drive } = await launchApp();
    drive.playVoiceTest();
    drive.playVoiceTest();
    await flushPromises();
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });
});
