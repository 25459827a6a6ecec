import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordingIntro } from '@/components/Recording/RecordingIntro';
import { Workbench } from '@/components/Recording/Workbench';
import { useRecordingFile } from '@/hooks/useRecordingFile';

export const RecordingScreen = (): ReactElement => {
  const chooser = useRecordingFile();
  const { file } = chooser;
  return (
    <>
      {/* A swipe along the filmstrip must not be taken for a swipe back. */}
      <Stack.Screen
        options={{ title: 'Recording', fullScreenGestureEnabled: false }}
      />
      {file ? (
        <Workbench key={file.uri} file={file} chooser={chooser} />
      ) : (
        <RecordingIntro chooser={chooser} />
      )}
    </>
  );
};
