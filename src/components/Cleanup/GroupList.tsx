import { FlashList } from '@shopify/flash-list';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '@/components/Box';
import { ItemRow } from '@/components/Cleanup/ItemRow';
import { SCAN_WORDS } from '@/components/Cleanup/scans';
import { Label } from '@/components/Label';
import { COLUMN_WIDTH, SPACE } from '@/constants';
import type { AlbumItem } from '@/device/album/Album';
import { countOf } from '@/helpers/countOf';
import type { Chosen } from '@/toolbox/cleanup/groups';
import { bytesOf, leavesNoCopy } from '@/toolbox/cleanup/groups';
import type { Scan } from '@/toolbox/cleanup/scanAlbum';

/** A whole group stands for its heading. */
type Row = AlbumItem | AlbumItem[];

export const GroupList = ({
  scan,
  chosen,
  header,
  empty,
  onToggle,
}: {
  scan: Scan;
  chosen: Chosen;
  header: ReactElement;
  empty: ReactElement;
  onToggle: (id: string) => void;
}): ReactElement => {
  const { width } = useWindowDimensions();
  const rows = scan.groups.flatMap((group): Row[] => [group, ...group]);
  const heading = (group: AlbumItem[]): ReactElement => (
    <Box row wrap gap="sm" testID="group" style={styles.heading}>
      <Label kind="strong" role="heading" style={styles.count}>
        {countOf(group.length, SCAN_WORDS[scan.kind].noun)}
      </Label>
      {leavesNoCopy(scan, group, chosen) ? (
        <Label kind="caption" tone="warning">
          No copy left
        </Label>
      ) : (
        <Label kind="caption" tone="muted">
          {prettyBytes(bytesOf(group))}
        </Label>
      )}
    </Box>
  );
  return (
    <FlashList
      data={rows}
      extraData={chosen}
      keyExtractor={(row) =>
        Array.isArray(row) ? `group ${row[0].id}` : row.id
      }
      getItemType={(row) => (Array.isArray(row) ? 'heading' : 'item')}
      contentContainerStyle={{
        paddingHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
        paddingBottom: SPACE.md,
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item }) =>
        Array.isArray(item) ? (
          heading(item)
        ) : (
          <ItemRow
            item={item}
            checked={chosen.has(item.id)}
            onPress={() => onToggle(item.id)}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: { padding: SPACE.md, paddingBottom: SPACE.xs },
  count: { flexGrow: 1 },
});
