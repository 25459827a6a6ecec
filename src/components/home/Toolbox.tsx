import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { Tile } from '@/components/home/Tile';
import { Label } from '@/components/Label';
import { TOOLS } from '@/components/Tool/tools';

export const Toolbox = (): ReactElement => (
  <Box gap="sm" pad="md">
    <Label kind="title">Toolbox</Label>
    <Box row wrap gap="sm">
      {Object.entries(TOOLS).map(([name, tool]) => (
        <Tile
          key={name}
          quiet
          onPress={() => router.push(`/tools/${name}`)}
          {...tool}
        />
      ))}
    </Box>
  </Box>
);
