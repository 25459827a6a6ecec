import { listStored } from '@/device/files';

/** The stored files that no unsaved work can be using. Called at launch, before any work starts. */
export const strayCandidates = (): Promise<string[]> => listStored();
