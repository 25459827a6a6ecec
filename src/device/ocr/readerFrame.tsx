import { atom, createStore, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { createRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ReaderFrame, ReaderMessage } from '@/device/ocr/types';
import { newId } from '@/helpers/newId';

const store = createStore();
const webViewAtom = atom<ReactElement | null>(null);

/** Opens the page in the screen's `ReaderHost`. Closing it ends its work and frees its memory. */
export const openFrame = (
  uri: string,
  onMessage: (message: ReaderMessage) => void,
): ReaderFrame => {
  const ref = createRef<WebView>();
  const fail = (cause: string): void => onMessage({ kind: 'failure', cause });
  const webView = (
    <WebView
      key={newId()}
      ref={ref}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onError={({ nativeEvent }) => fail(nativeEvent.description)}
      onRenderProcessGone={() => fail('the device ran out of memory.')}
    />
  );
  store.set(webViewAtom, webView);
  return {
    send: (base64) => ref.current?.postMessage(base64),
    close: () =>
      store.set(webViewAtom, (open) => (open === webView ? null : open)),
  };
};

/** A WebView runs only while it is on a screen, so the screen that reads text holds this. */
export const ReaderHost = (): ReactElement => (
  <View aria-hidden style={styles.hidden}>
    {useAtomValue(webViewAtom, { store })}
  </View>
);

const styles = StyleSheet.create({
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: 'none',
  },
});
