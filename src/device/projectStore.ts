import AsyncStorage from '@react-native-async-storage/async-storage';
import { createProjectStore } from '@/project/createProjectStore';

export const projectStore = createProjectStore(AsyncStorage);
