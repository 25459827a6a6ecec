import { Directory, Paths } from 'expo-file-system';

/** Android's WebView has no private mode: even `incognito` writes cookies, site storage and a cache. */
export const forgetBrowsing = async (): Promise<void> => {
  const folders = [
    new Directory(Paths.document.parentDirectory, 'app_webview', 'Default'),
    new Directory(Paths.cache, 'WebView', 'Default'),
  ];
  for (const folder of folders) {
    try {
      if (folder.exists) folder.delete();
    } catch {
      // The browser was still writing to it. The next launch tries again.
    }
  }
};
