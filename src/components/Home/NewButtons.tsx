import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { AccessDenied } from '@/components/Home/AccessDenied';
import { PhotosCard } from '@/components/Home/PhotosCard';
import { Tile } from '@/components/Home/Tile';
import { Notice } from '@/components/Notice';
import { Progress } from '@/components/Progress';
import { useNewFromPhotos } from '@/hooks/useNewFromPhotos';

const OTHER_SOURCES = [
  {
    label: 'New from recording',
    hint: 'Scroll once, get it all',
    icon: 'videocam-outline',
    route: '/recording',
  },
  {
    label: 'New from web page',
    hint: 'From top to bottom',
    icon: 'globe-outline',
    route: '/web',
  },
] as const;

export const NewButtons = (): ReactElement => {
  const photos = useNewFromPhotos();
  const busy = photos.progress !== null;
  return (
    <Box gap="sm">
      <PhotosCard disabled={busy} onPress={() => void photos.start()} />
      {photos.progress !== null && (
        <Box pad="sm">
          <Progress
            label="Adding photos"
            share={photos.progress}
            onCancel={photos.cancel}
          />
        </Box>
      )}
      {photos.error !== null && (
        <Notice
          kind="error"
          message={photos.error}
          onDismiss={photos.clearError}
        />
      )}
      {photos.denied && (
        <AccessDenied
          onPick={() => void photos.pick()}
          onDismiss={photos.dismissDenied}
        />
      )}
      <Box row wrap gap="sm">
        {OTHER_SOURCES.map(({ route, ...tile }) => (
          <Tile
            key={route}
            disabled={busy}
            onPress={() => router.navigate(route)}
            {...tile}
          />
        ))}
      </Box>
    </Box>
  );
};
