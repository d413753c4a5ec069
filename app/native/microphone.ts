import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { SILENCE_DB } from 'app/domain/baseline';
import { createLogger } from 'app/logger';
import type { Microphone, Recording, RecordingStatus } from 'app/services/microphone';

import { deleteIfPresent, getRecordingDirectory } from './audioFiles';
import { getPermissionState } from './permissionState';

const logger = createLogger('microphone');

interface EncoderFormat {
  sampleRate: number;
  bitRate: number;
}

const SPEECH_FORMAT: EncoderFormat = { sampleRate: 16_000, bitRate: 32_000 };
const IOS_FALLBACK_FORMAT: EncoderFormat = { sampleRate: 44_100, bitRate: 64_000 };

function createRecorder(format: EncoderFormat): AudioRecorder {
  // The native constructor takes the platform's options at the top level, as useAudioRecorder does.
  const platformOptions =
    Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac' };
  return new AudioModule.AudioRecorder({
    // iOS selects the ADTS container by the extension.
    extension: '.aac',
    directory: 'cache',
    numberOfChannels: 1,
    isMeteringEnabled: true,
    ...format,
    ...platformOptions,
  });
}

function createRecording(recorder: AudioRecorder): Recording {
  if (!recorder.uri) throw new Error('The recorder has no uri after record()');
  const file = new File(recorder.uri);
  const handle = file.open(FileMode.ReadWrite);
  let consumedByteCount = 0;
  let hasFailed = false;
  const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
    if (event.hasError || event.mediaServicesDidReset) hasFailed = true;
  });

  function getStatus(): RecordingStatus {
    if (hasFailed) return { state: 'failed', levelDb: null };
    const { isRecording, canRecord, metering = SILENCE_DB } = recorder.getStatus();
    if (!isRecording) return { state: canRecord ? 'paused' : 'stopped', levelDb: null };
    return { state: 'recording', levelDb: metering > SILENCE_DB ? metering : null };
  }

  function consumeBytes(): Uint8Array {
    const unreadByteCount = (handle.size ?? 0) - consumedByteCount;
    if (unreadByteCount <= 0) return new Uint8Array();
    handle.offset = consumedByteCount;
    const bytes = handle.readBytes(unreadByteCount);
    handle.offset = consumedByteCount;
    handle.writeBytes(new Uint8Array(bytes.length));
    consumedByteCount += bytes.length;
    return bytes;
  }

  async function stopRecording(): Promise<Uint8Array> {
    subscription.remove();
    // On Android stop() rejects once the activity is gone. release() still frees the microphone.
    await recorder.stop().catch((error: unknown) => logger.logError('stop() failed', error));
    try {
      recorder.release();
      return consumeBytes();
    } finally {
      handle.close();
      deleteIfPresent(file);
    }
  }

  return { getStatus, consumeBytes, stopRecording };
}

async function startRecorder(format: EncoderFormat): Promise<Recording> {
  const recorder = createRecorder(format);
  try {
    // With options, a failure on iOS would deactivate the audio session and stop the sleep sound.
    await recorder.prepareToRecordAsync();
    recorder.record();
    return createRecording(recorder);
  } catch (error) {
    recorder.release();
    throw error;
  }
}

async function startRecorderWithFallback(): Promise<Recording> {
  try {
    return await startRecorder(SPEECH_FORMAT);
  } catch (error) {
    if (Platform.OS !== 'ios') throw error;
    logger.logError(`Failed to record at ${SPEECH_FORMAT.sampleRate} Hz`, error);
    return startRecorder(IOS_FALLBACK_FORMAT);
  }
}

export function createMicrophone(): Microphone {
  let hasStartedRecording = false;

  return {
    getPermission: async () => getPermissionState(await getRecordingPermissionsAsync()),
    requestPermission: async () => getPermissionState(await requestRecordingPermissionsAsync()),
    startRecording: () => {
      hasStartedRecording = true;
      return startRecorderWithFallback();
    },
    deleteStaleRecordings: () => {
      if (!hasStartedRecording) deleteIfPresent(getRecordingDirectory());
    },
  };
}
