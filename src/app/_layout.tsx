import { Shell } from '@/components/Shell';

export const unstable_settings = { anchor: 'index' };

export default Shell;
