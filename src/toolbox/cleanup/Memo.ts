import type { AlbumItem } from '@/device/album/Album';
import type { Job } from '@/helpers/job';
import { unattended } from '@/helpers/job';
import { paceOf } from '@/toolbox/cleanup/pace';

/** Names an item as it is now, so that an edit outdates all that was known of it. */
export const versionOf = ({ id, modified, bytes }: AlbumItem): string =>
  `${id} ${modified} ${bytes}`;

/** Answers that outlive a scan, saved as a line each. */
export class Memo {
  private readonly earlier = new Map<string, string>();
  private readonly used = new Map<string, string>();

  async load(saved: string, job: Job): Promise<void> {
    const pace = paceOf(job);
    // What follows the last line break was cut short.
    for (let at = 0, end; (end = saved.indexOf('\n', at)) >= 0; at = end + 1) {
      await pace();
      const [key, value] = saved.slice(at, end).split('\t');
      this.earlier.set(key, value);
    }
  }

  async get(key: string, work: () => Promise<string>): Promise<string> {
    const value = this.earlier.get(key) ?? (await work());
    this.used.set(key, value);
    return value;
  }

  /** A finished scan has used all that is still true, so the rest is dropped. */
  async toText(finished: boolean): Promise<string> {
    // It is saved after a cancellation too.
    const pace = paceOf(unattended);
    const lines: string[] = [];
    for (const kept of finished ? [this.used] : [this.earlier, this.used]) {
      for (const [key, value] of kept) {
        await pace();
        if (kept === this.used || !this.used.has(key))
          lines.push(`${key}\t${value}\n`);
      }
    }
    return lines.join('');
  }
}
