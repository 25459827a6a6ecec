import { FlashList } from '@shopify/flash-list';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { HeaderActions } from '@/components/HeaderActions';
import { NewButtons } from '@/components/Home/NewButtons';
import { NoProjects } from '@/components/Home/NoProjects';
import { ProjectMenu } from '@/components/Home/ProjectMenu';
import { ProjectRow } from '@/components/Home/ProjectRow';
import { Toolbox } from '@/components/Home/Toolbox';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { COLUMN_WIDTH, SPACE } from '@/constants';
import { useProjects } from '@/hooks/useProjects';

const SettingsButton = (): ReactElement => (
  <HeaderActions>
    <IconButton
      label="Settings"
      icon="settings-outline"
      onPress={() => router.navigate('/settings')}
    />
  </HeaderActions>
);

export const HomeScreen = (): ReactElement => {
  const { projects, readAt, problem } = useProjects();
  const [menuId, setMenuId] = useState<string | null>(null);
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const inMenu = projects?.find(({ id }) => id === menuId);

  return (
    <>
      <Stack.Screen
        options={{
          title: 'Long Image Stitcher',
          headerRight: () => <SettingsButton />,
        }}
      />
      <FlashList
        data={projects}
        extraData={readAt}
        keyExtractor={({ id }) => id}
        // A project that moves to the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
          paddingBottom: bottom + SPACE.md,
        }}
        ListHeaderComponent={
          <Box gap="lg" style={styles.header}>
            <NewButtons />
            {problem !== null && (
              <Notice
                kind="error"
                title="Can't list your projects"
                message={problem}
              />
            )}
            {Boolean(projects?.length) && <Label kind="title">Projects</Label>}
          </Box>
        }
        ListEmptyComponent={projects && <NoProjects />}
        ListFooterComponent={projects && <Toolbox />}
        renderItem={({ item }) => (
          <ProjectRow
            entry={item}
            now={readAt}
            onMenu={() => setMenuId(item.id)}
          />
        )}
      />
      {inMenu && <ProjectMenu entry={inMenu} onClose={() => setMenuId(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
