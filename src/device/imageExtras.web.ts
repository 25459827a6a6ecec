// No browser writes HEIC, or backs up a site's storage.
export const canEncodeHeic = async (): Promise<boolean> => false;

export const encodeHeic = async (): Promise<Uint8Array | null> => null;

export const keepImagesOutOfBackups = async (): Promise<void> => undefined;
