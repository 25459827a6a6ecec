import type { ReactElement, Ref } from 'react';
import type { WebViewProps } from 'react-native-webview';
import { WebView } from 'react-native-webview';
import { mayLoad } from '@/toolbox/web/address';

/** The library hands whatever is not on this list to another app, so `mayLoad` decides instead. */
const EVERY_ORIGIN = ['*'];

/** A browser that keeps nothing, reports nothing, opens no other app, and draws only the page. */
export const PrivateWebView = (
  props: WebViewProps & { ref: Ref<WebView> },
): ReactElement => (
  <WebView
    incognito
    cacheEnabled={false}
    saveFormDataDisabled
    thirdPartyCookiesEnabled={false}
    fraudulentWebsiteWarningEnabled={false}
    originWhitelist={EVERY_ORIGIN}
    onShouldStartLoadWithRequest={mayLoad}
    setSupportMultipleWindows={false}
    allowsLinkPreview={false}
    dataDetectorTypes={['none']}
    mediaCapturePermissionGrantType="deny"
    allowsInlineMediaPlayback
    showsVerticalScrollIndicator={false}
    showsHorizontalScrollIndicator={false}
    automaticallyAdjustContentInsets={false}
    overScrollMode="never"
    decelerationRate={0.998}
    {...props}
  />
);
