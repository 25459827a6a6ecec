import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FullMessage } from '@/components/FullMessage';

export const WebScreen = (): ReactElement => (
  <>
    <Stack.Screen options={{ title: 'Web capture' }} />
    <FullMessage
      icon="phone-portrait-outline"
      title="Web capture needs the phone app"
      message="A browser can't take pictures of another site. Here, you can stitch screenshots or a screen recording of the page."
    >
      <Button
        kind="primary"
        label="Back to projects"
        onPress={() => router.dismissTo('/')}
      />
    </FullMessage>
  </>
);
