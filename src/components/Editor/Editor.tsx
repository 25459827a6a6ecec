import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { selectionAtom } from '@/atoms/editor';
import { AwayWhileTyping } from '@/components/AwayWhileTyping';
import { EditorNotices } from '@/components/Editor/EditorNotices';
import type { Tab } from '@/components/Editor/EditorTabs';
import { EditorTabs } from '@/components/Editor/EditorTabs';
import type { ItemTool } from '@/components/Editor/ItemPanel';
import { ItemPanel } from '@/components/Editor/ItemPanel';
import { ItemStage } from '@/components/Editor/ItemStage';
import { ItemStrip } from '@/components/Editor/ItemStrip';
import { ProjectStage } from '@/components/Editor/ProjectStage';
import { SeamPanel } from '@/components/Editor/SeamPanel';
import { SizeBadge } from '@/components/Editor/SizeBadge';
import { Measured } from '@/components/Measured';
import { Workspace } from '@/components/Workspace';
import { useAddToProject } from '@/hooks/useAddToProject';
import { useLineUp } from '@/hooks/useLineUp';
import { usePalette } from '@/hooks/usePalette';
import { usePens } from '@/hooks/usePens';
import { usePreviewTiles } from '@/hooks/usePreviewTiles';
import { useSeamControl } from '@/hooks/useSeamControl';
import { layoutProject } from '@/project/layoutProject';
import { patchesOf } from '@/project/marks/patchesOf';
import type { Annotation, Project } from '@/project/schema';

const shownMark = (project: Project, markId?: string): Annotation | null =>
  project.annotations.find(({ id, hidden }) => id === markId && !hidden) ??
  null;

export const Editor = ({ project }: { project: Project }): ReactElement => {
  const palette = usePalette();
  const layout = layoutProject(project);
  const selection = useAtomValue(selectionAtom);
  // Undo can take away what was selected; nothing is selected then.
  const index = project.items.findIndex(({ id }) => id === selection?.id);
  const item =
    selection?.kind === 'item' && index >= 0 ? project.items[index] : null;
  const seam = selection?.kind === 'seam' && index > 0 ? index : null;

  const [lastItemId, setLastItemId] = useState<string | null>(null);
  if (item && item.id !== lastItemId) setLastItemId(item.id);

  const mark = shownMark(project, selection?.id);
  const [tab, setTab] = useState<Tab>('layout');
  const pens = usePens(layout, tab === 'redact');
  const marking = (tab === 'annotate' || tab === 'redact') && seam === null;
  const [tool, setTool] = useState<ItemTool>('trim');
  const tiles = usePreviewTiles();
  const lineUp = useLineUp(project);
  const adding = useAddToProject(project.items.length);
  const seamControl = useSeamControl(project, seam);

  return (
    <Workspace
      stage={
        <>
          <EditorNotices
            project={project}
            seam={seam}
            lineUp={lineUp}
            adding={adding}
            previewError={tiles.error}
          />
          <Measured style={[styles.stage, { backgroundColor: palette.stage }]}>
            {(window) => (
              <>
                {item ? (
                  <ItemStage
                    key={`${item.id} ${item.rotation}`}
                    item={item}
                    patches={patchesOf(project)}
                    tool={tool}
                    window={window}
                    tiles={tiles}
                  />
                ) : (
                  <ProjectStage
                    key={project.layout}
                    project={project}
                    layout={layout}
                    seam={seam}
                    marking={marking ? { pen: pens.pen, mark } : null}
                    startAt={lastItemId}
                    control={seamControl}
                    window={window}
                    tiles={tiles}
                  />
                )}
                {!item && <SizeBadge size={layout} />}
              </>
            )}
          </Measured>
        </>
      }
    >
      {!marking && (
        <AwayWhileTyping>
          <ItemStrip items={project.items} onAdd={adding.add} />
        </AwayWhileTyping>
      )}
      {item && (
        <ItemPanel
          item={item}
          count={project.items.length}
          tool={tool}
          onTool={setTool}
        />
      )}
      {seam !== null && (
        <SeamPanel
          project={project}
          placed={layout.placed[seam]}
          control={seamControl}
        />
      )}
      <EditorTabs
        project={project}
        hidden={item !== null || seam !== null}
        tab={tab}
        onTab={setTab}
        mark={mark}
        pens={pens}
        onLineUp={lineUp.lineUp}
      />
    </Workspace>
  );
};

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
