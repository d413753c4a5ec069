import { Directory, type File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Returns the directory in which expo-audio creates recordings. */
export function getRecordingDirectory(): Directory {
  return new Directory(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
}

export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
