import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FullMessage } from '@/components/FullMessage';
import { Page } from '@/components/Page';

export const ProjectProblem = ({
  message,
}: {
  message: string;
}): ReactElement => (
  <Page>
    <FullMessage
      icon="alert-circle-outline"
      title="Can't open this project"
      message={message}
    >
      <Button
        kind="primary"
        label="Back to projects"
        onPress={() => router.dismissTo('/')}
      />
    </FullMessage>
  </Page>
);
