import type { Project, Settings } from '@/project/schema';

/** A record that cannot be read. It is listed, can be removed, and is never overwritten. */
export interface DamagedProject {
  id: string;
  damaged: true;
}

/** A write that fails for lack of room throws "Not enough space" and changes nothing. */
export interface ProjectStore {
  /** Newest first. */
  list: () => Promise<(Project | DamagedProject)[]>;
  get: (id: string) => Promise<Project | DamagedProject | null>;
  save: (project: Project) => Promise<void>;
  remove: (id: string) => Promise<void>;
  getSettings: () => Promise<Settings>;
  setSettings: (settings: Settings) => Promise<void>;
}
