/** Only Android's in-app browser writes to disk. */
export const forgetBrowsing = async (): Promise<void> => undefined;
