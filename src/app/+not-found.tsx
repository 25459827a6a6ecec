import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FullMessage } from '@/components/FullMessage';

export default function NotFound(): ReactElement {
  return (
    <FullMessage
      icon="compass-outline"
      title="Nothing here"
      message="This version of the app has no such screen."
    >
      <Stack.Screen options={{ title: '' }} />
      <Button
        kind="primary"
        label="Go to Home"
        onPress={() => router.dismissTo('/')}
      />
    </FullMessage>
  );
}
