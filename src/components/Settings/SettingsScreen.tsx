import Constants from 'expo-constants';
import { Stack } from 'expo-router';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { settingsAtom } from '@/atoms/settings';
import { Box } from '@/components/Box';
import { FormatPills } from '@/components/FormatPills';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ClearCache } from '@/components/Settings/ClearCache';
import { Section } from '@/components/Settings/Section';
import { Slider } from '@/components/Slider';
import { LIMITS } from '@/constants';
import { messageOf } from '@/helpers/messageOf';
import type { Settings } from '@/project/schema';

export const SettingsScreen = (): ReactElement => {
  const [settings, save] = useAtom(settingsAtom);
  const [problem, setProblem] = useState<string | null>(null);

  const change = (changes: Partial<Settings>): void => {
    setProblem(null);
    save(changes).catch((error: unknown) => setProblem(messageOf(error)));
  };

  return (
    <Page>
      <Stack.Screen options={{ title: 'Settings' }} />
      {problem !== null && (
        <Notice kind="error" title="Not saved" message={problem} />
      )}
      <Section
        title="Export"
        hint="What Export starts with. PNG keeps every pixel; quality applies to the other formats."
      >
        <FormatPills
          value={settings.defaultFormat}
          onChange={(defaultFormat) => change({ defaultFormat })}
        />
        <Slider
          asTyped
          label="Quality"
          unit="%"
          min={LIMITS.minQuality}
          max={LIMITS.maxQuality}
          value={settings.defaultQuality}
          onChange={(defaultQuality) => change({ defaultQuality })}
        />
      </Section>
      <Section
        title="New from photos"
        hint="The gap between images. Any gap turns seam overlap off."
      >
        <Slider
          asTyped
          label="Spacing"
          max={LIMITS.spacing}
          value={settings.defaultSpacing}
          onChange={(defaultSpacing) => change({ defaultSpacing })}
        />
      </Section>
      <Section
        title="Storage"
        hint="The cache holds temporary copies, such as shared exports. Clearing it leaves your projects as they are."
      >
        <ClearCache />
      </Section>
      <Box fill />
      <Box>
        <Label kind="caption" tone="muted" centred>
          Version {Constants.expoConfig?.version}
        </Label>
        <Label kind="caption" tone="muted" centred>
          No account, no tracking. Your images stay on this device.
        </Label>
      </Box>
    </Page>
  );
};
