/** What to give expo-image for a row's picture. On phones it decodes a photo small by itself. */
export const useSmallPicture = (uri: string | null): string | null => uri;
