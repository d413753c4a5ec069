import { saveNight } from 'app/db/nights';
import { clips } from 'app/db/schema';
import { computeDurationSec, parseAdtsFrames } from 'app/domain/adts';
import { createNight } from 'app/domain/nightTransitions';
import { DEFAULT_SETTINGS } from 'app/domain/settings';
import { startClipRecorder } from 'app/engine/clipRecorder';
import { loadSampleFrames } from 'dev/samples/audioSamples';
import { createTestDevice, flushPromises } from 'dev/testing/TestDevice';

/** Runs a clip recorder on a simulated phone at 23:00, without the rest of the engine. */
export async function createCaptureHarness({ hasNightRow = true } = {}) {
  const device = await createTestDevice({ settings: { captureEnabled: true } });
  const context = { database: device.database, services: device };
  const night = createNight('night-1', DEFAULT_SETTINGS, null, device.clock.getNow());
  if (hasNightRow) await saveNight(device.database, night);
  let recorder;

  /** clockRate scales the time that the recorder is told, against the time of the audio. */
  async function advanceSeconds(durationSec, clockRate = 1) {
    const startMs = device.clock.nowMs;
    for (let tickIndex = 1; tickIndex <= durationSec * 10; tickIndex += 1) {
      device.clock.nowMs += 100;
      recorder.handleTick(startMs + tickIndex * 100 * clockRate);
    }
    await flushPromises();
  }

  async function startRecorder() {
    const updateNight = (changes) => Object.assign(night, changes);
    recorder = startClipRecorder({ ...context, night: { ...night }, updateNight });
    await flushPromises();
  }

  return {
    device,
    context,
    night,
    advanceSeconds,
    startRecorder,
    stopRecorder: () => recorder.stopRecorder(),
    listClips: () =>
      device.database.runQuery((orm) => orm.select().from(clips).orderBy(clips.startedAt)),

    /** Starts the recorder and lets it measure the baseline for 20 s. */
    async startListening() {
      await startRecorder();
      await advanceSeconds(20);
    },

    async recordNote() {
      device.microphone.speakSample('talkNote');
      await advanceSeconds(20);
    },

    /** Returns the position of the whole note in the clip's file, or null when any of it is cut. */
    async findNoteOffsetSec(clip) {
      const note = Buffer.concat(loadSampleFrames('talkNote').map((frame) => frame.bytes));
      const bytes = await device.clipStorage.readFile(clip.filePath);
      const offset = Buffer.from(bytes).indexOf(note);
      return offset < 0
        ? null
        : computeDurationSec(parseAdtsFrames(bytes.subarray(0, offset)).frames);
    },
  };
}
