import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { Tile } from '@/components/Home/Tile';
import { Label } from '@/components/Label';
import type { ToolName } from '@/components/Tool/tools';
import { TOOLS } from '@/components/Tool/tools';

const NAMES = Object.keys(TOOLS) as ToolName[];

export const Toolbox = (): ReactElement => (
  <Box gap="sm" pad="md">
    <Label kind="title">Toolbox</Label>
    <Box row wrap gap="sm">
      {NAMES.map((name) => (
        <Tile
          key={name}
          quiet
          onPress={() => router.navigate(`/tools/${name}`)}
          {...TOOLS[name]}
        />
      ))}
    </Box>
  </Box>
);
