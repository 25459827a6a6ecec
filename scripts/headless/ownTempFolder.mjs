import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Sends the temporary files of this process and its children to one folder, and gives what removes
 * it. Vitest kills its workers, so they cannot tidy up themselves.
 */
export default function ownTempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'stitcher-'));
  process.env.TMPDIR = folder;
  return () => rmSync(folder, { recursive: true, force: true });
}
