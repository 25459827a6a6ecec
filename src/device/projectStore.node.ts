import { createProjectStore } from '@/project/createProjectStore';
import { memoryStorage } from '@/project/memoryStorage';

export const projectStore = createProjectStore(memoryStorage());
