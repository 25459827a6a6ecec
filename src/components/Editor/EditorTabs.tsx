import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectionAtom } from '@/atoms/editor';
import { AwayWhileTyping } from '@/components/AwayWhileTyping';
import { Box } from '@/components/Box';
import { FramePanel } from '@/components/Editor/FramePanel';
import { LayoutPanel } from '@/components/Editor/LayoutPanel';
import { AnnotatePanel } from '@/components/Editor/marks/AnnotatePanel';
import { RedactPanel } from '@/components/Editor/marks/RedactPanel';
import { ToolButton } from '@/components/ToolButton';
import { SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import type { Pens } from '@/hooks/usePens';
import type { Annotation, Project } from '@/project/schema';

const TABS = [
  { label: 'Layout', value: 'layout', icon: 'albums-outline' },
  { label: 'Frame', value: 'frame', icon: 'phone-portrait-outline' },
  { label: 'Annotate', value: 'annotate', icon: 'brush-outline' },
  { label: 'Redact', value: 'redact', icon: 'eye-off-outline' },
] as const;

export type Tab = (typeof TABS)[number]['value'];

/** Stays mounted while an item or seam has the controls, so that it comes back as it was left. */
export const EditorTabs = ({
  project,
  hidden,
  tab,
  mark,
  pens,
  onTab,
  onLineUp,
}: {
  project: Project;
  hidden: boolean;
  tab: Tab;
  mark: Annotation | null;
  pens: Pens;
  onTab: (tab: Tab) => void;
  onLineUp: () => void;
}): ReactElement => {
  const palette = usePalette();
  const select = useSetAtom(selectionAtom);
  return (
    <Box
      style={[
        styles.controls,
        hidden && styles.hidden,
        (tab === 'annotate' || tab === 'redact') && styles.withoutStrip,
      ]}
    >
      {tab === 'layout' && (
        <LayoutPanel project={project} onLineUp={onLineUp} />
      )}
      {tab === 'frame' && <FramePanel value={project.frameStyle} />}
      {tab === 'annotate' && <AnnotatePanel mark={mark} pens={pens} />}
      {tab === 'redact' && <RedactPanel mark={mark} pens={pens} />}
      <AwayWhileTyping>
        <Box
          row
          role="tablist"
          style={[styles.tabs, { borderColor: palette.line }]}
        >
          {TABS.map(({ label, value, icon }) => (
            <ToolButton
              key={value}
              role="tab"
              aria-selected={value === tab}
              label={label}
              icon={icon}
              tone={value === tab ? 'accent' : 'muted'}
              fill={value === tab ? palette.accentWash : undefined}
              onPress={() => {
                select(null);
                onTab(value);
              }}
            />
          ))}
        </Box>
      </AwayWhileTyping>
    </Box>
  );
};

const styles = StyleSheet.create({
  controls: { flexShrink: 1 },
  hidden: { display: 'none' },
  withoutStrip: { paddingTop: SPACE.sm },
  tabs: { padding: SPACE.xs, borderTopWidth: StyleSheet.hairlineWidth },
});
