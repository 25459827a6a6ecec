import type { AlbumItem } from '@/device/album/Album';

/** Names an item as it is now, so that an edit outdates all that was known of it. */
export const versionOf = ({ id, modified, bytes }: AlbumItem): string =>
  `${id} ${modified} ${bytes}`;

/** Answers that outlive a scan, saved as a line each. */
export class Memo {
  private readonly earlier = new Map<string, string>();
  private readonly used = new Map<string, string>();

  constructor(saved: string) {
    // What follows the last line break was cut short.
    for (const line of saved.split('\n').slice(0, -1)) {
      const [key, value] = line.split('\t');
      this.earlier.set(key, value);
    }
  }

  async get(key: string, work: () => Promise<string>): Promise<string> {
    const value = this.earlier.get(key) ?? (await work());
    this.used.set(key, value);
    return value;
  }

  /** A finished scan has used all that is still true, so the rest is dropped. */
  toText(finished: boolean): string {
    const kept = finished
      ? this.used
      : new Map([...this.earlier, ...this.used]);
    return Array.from(kept, ([key, value]) => `${key}\t${value}\n`).join('');
  }
}
