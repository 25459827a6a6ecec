import { showSheet } from './phone';

/** One file a call. It resolves whether or not anything was sent. */
export const shareAsync = (uri: string) => showSheet([uri]);
