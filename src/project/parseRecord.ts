import type { Project } from '@/project/schema';
import { projectSchema } from '@/project/schema';

const lastRead = new Map<string, { text: string; project: Project }>();

/** Throws on a damaged record. Home lists every project after each save, so an unchanged one is not checked again. */
export const parseRecord = (id: string, text: string): Project => {
  const last = lastRead.get(id);
  if (last?.text === text) return last.project;
  const project = projectSchema.parse(JSON.parse(text));
  lastRead.set(id, { text, project });
  return project;
};
