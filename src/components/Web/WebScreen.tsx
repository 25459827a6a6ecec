import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { WebView } from 'react-native-webview';
import { Button } from '@/components/Button';
import { FullMessage } from '@/components/FullMessage';
import { KeyboardRoom } from '@/components/KeyboardRoom';
import { AddressBar } from '@/components/Web/AddressBar';
import { CaptureDock } from '@/components/Web/CaptureDock';
import { PrivateWebView } from '@/components/Web/PrivateWebView';
import { useBackButton } from '@/hooks/useBackButton';
import { useBrowser } from '@/hooks/useBrowser';
import { useWebCapture } from '@/hooks/useWebCapture';

export const WebScreen = (): ReactElement => {
  const webView = useRef<WebView>(null);
  const frame = useRef<View>(null);
  const capture = useWebCapture(webView, frame);
  const browser = useBrowser(capture.stop);
  const { visit, failure } = browser;
  const busy = capture.progress !== null;
  const showing = visit !== null && !failure;
  const goBack = (): void => webView.current?.goBack();
  useBackButton(browser.canGoBack && !busy ? goBack : null);
  return (
    <KeyboardRoom>
      {/* A swipe across the page must not be taken for a swipe back. */}
      <Stack.Screen
        options={{ title: 'Web capture', fullScreenGestureEnabled: false }}
      />
      <AddressBar browser={browser} disabled={busy} />
      {showing ? (
        <View
          ref={frame}
          collapsable={false}
          style={[styles.page, busy && styles.untouchable]}
        >
          <PrivateWebView
            key={visit.attempt}
            ref={webView}
            source={{ uri: visit.uri }}
            onMessage={({ nativeEvent }) => capture.receive(nativeEvent.data)}
            {...browser.events}
          />
        </View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.message}
        >
          {failure ? (
            <FullMessage icon="cloud-offline-outline" {...failure}>
              <Button kind="primary" label="Try again" onPress={browser.load} />
            </FullMessage>
          ) : (
            <FullMessage
              icon="globe-outline"
              title="A whole page in one image"
              message="Load a page, scroll to where the image should start, then tap Capture. Nothing of your browsing is kept."
            />
          )}
        </ScrollView>
      )}
      {showing && (
        <CaptureDock browser={browser} capture={capture} onBack={goBack} />
      )}
    </KeyboardRoom>
  );
};

const styles = StyleSheet.create({
  // A page with no background of its own is white, whatever the app's theme.
  page: { flex: 1, backgroundColor: '#ffffff' },
  untouchable: { pointerEvents: 'none' },
  message: { flexGrow: 1 },
});
