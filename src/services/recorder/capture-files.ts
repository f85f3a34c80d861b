import { File, Paths } from 'expo-file-system';

import type { CapturedAudio } from './audio-recorder';
import { RECORDED_BYTES_PER_SEC } from './recording-options';

/** About 40 minutes of audio. */
const MIN_FREE_SPACE_BYTES = 10 * 1024 * 1024;

export function isStorageFull(): boolean {
  return Paths.availableDiskSpace < MIN_FREE_SPACE_BYTES;
}

/** A capture's id is the relative path of its file, which expo-audio puts one directory deep. */
export function getCaptureId(fileUri: string): string {
  return fileUri.split('/').slice(-2).join('/');
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getPartPath(captureId: string, partIndex: number): string {
  return `${captureId}.${partIndex}`;
}

function listPartPaths(captureId: string): string[] {
  const paths: string[] = [];
  while (getFile(getPartPath(captureId, paths.length)).exists)
    paths.push(getPartPath(captureId, paths.length));
  return paths;
}

/**
 * Renames the file of an interrupted capture, because AVAudioRecorder may recreate it on resuming.
 * If the recorder appends instead, its open descriptor follows the rename. No audio is lost either way.
 */
export function preserveCaptureFile(captureId: string): void {
  const file = getFile(captureId);
  if (file.exists)
    file.rename(getFile(getPartPath(captureId, listPartPaths(captureId).length)).name);
}

/** `durationSec` is estimated from the size of the files. The server measures it exactly. */
export function readCapturedAudio(captureId: string): CapturedAudio {
  const paths = [...listPartPaths(captureId), captureId].filter((path) => getFile(path).size > 0);
  const sizeBytes = paths.reduce((sum, path) => sum + getFile(path).size, 0);
  return { paths, durationSec: sizeBytes / RECORDED_BYTES_PER_SEC };
}
