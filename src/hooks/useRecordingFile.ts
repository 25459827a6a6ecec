import { useEffect, useState } from 'react';
import { removeTemp } from '@/device/files';
import { pickVideos } from '@/device/pickers';
import { sampleVideoUri } from '@/device/sampleVideo';
import type { ShownVideo } from '@/device/types';
import { openVideo } from '@/device/video';
import { useJob } from '@/hooks/useJob';

export interface RecordingFile {
  uri: string;
  video: ShownVideo;
  isSample: boolean;
}

export interface RecordingChooser {
  file: RecordingFile | null;
  opening: boolean;
  error: string | null;
  choose: () => void;
  trySample: () => void;
  clearError: () => void;
}

const discard = async (file: RecordingFile): Promise<void> => {
  await file.video.close();
  if (!file.isSample) await removeTemp(file.uri);
};

const openPicked = async (): Promise<RecordingFile | null> => {
  const uri = (await pickVideos(1)).at(0)?.uri;
  if (uri === undefined) return null;
  try {
    return { uri, video: await openVideo(uri), isSample: false };
  } catch (error) {
    await removeTemp(uri);
    throw error;
  }
};

const openSample = async (): Promise<RecordingFile> => {
  const uri = await sampleVideoUri();
  return { uri, video: await openVideo(uri), isSample: true };
};

/** The video in use. It is closed, and the picker's copy deleted, when it is replaced or the screen goes. */
export const useRecordingFile = (): RecordingChooser => {
  const [file, setFile] = useState<RecordingFile | null>(null);
  const { progress, error, run, clearError } = useJob();
  useEffect(
    () => () => {
      // What is left over goes when the cache is cleared at the next launch.
      if (file) discard(file).catch(() => undefined);
    },
    [file],
  );

  const take = (open: () => Promise<RecordingFile | null>): void =>
    void run(async ({ signal }) => {
      const opened = await open();
      if (opened && signal.aborted) await discard(opened);
      else if (opened) setFile(opened);
    });

  return {
    file,
    opening: progress !== null,
    error,
    choose: () => take(openPicked),
    trySample: () => take(openSample),
    clearError,
  };
};
