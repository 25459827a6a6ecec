import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A test plays the page: it sets `run` to receive injected scripts, and calls the view's props. */
export const webPage = {
  run: (_script: string, _props) => {},
  receive: (_data: string, _props) => {},
  goBack: (_props) => {},
};

export const WebView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script: string) => webPage.run(script, props),
    postMessage: (data: string) => webPage.receive(data, props),
    goBack: () => webPage.goBack(props),
  }));
  return createElement(View, { testID: 'web-view', ...props });
};

export default WebView;
