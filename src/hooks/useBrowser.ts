import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import { forgetBrowsing } from '@/device/forgetBrowsing';
import { isOffline } from '@/device/isOffline';
import { addressSchema, isWebAddress } from '@/toolbox/web/address';
import type { LoadFailure } from '@/toolbox/web/describeFailure';
import { CRASHED, describeFailure } from '@/toolbox/web/describeFailure';

/** Many pages never finish loading, so one can be captured from here on. */
const USABLE_SHARE = 0.7;

export interface Browser {
  typed: string;
  type: (text: string) => void;
  /** While the field is being edited, the page does not write its address over it. */
  setEditing: (editing: boolean) => void;
  /** Why `typed` was refused. */
  refusal: string | null;
  load: () => void;
  /** What to show. A new `attempt` needs a new WebView. */
  visit: { uri: string; attempt: number } | null;
  loaded: number;
  ready: boolean;
  canGoBack: boolean;
  failure: LoadFailure | null;
  events: WebViewProps;
}

/** The address field and the state of the page. `onLost` is called if the page dies. */
export const useBrowser = (onLost: () => void): Browser => {
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [visit, setVisit] = useState<Browser['visit']>(null);
  const [loaded, setLoaded] = useState(0);
  const [canGoBack, setCanGoBack] = useState(false);
  const [failure, setFailure] = useState<LoadFailure | null>(null);
  useEffect(() => () => void forgetBrowsing(), []);

  const load = (): void => {
    const { data: uri, error } = addressSchema.safeParse(typed);
    setRefusal(error?.issues[0].message ?? null);
    if (uri === undefined) return;
    Keyboard.dismiss();
    // The same WebView keeps a sign-in, but would not load its own source again.
    const afresh = failure !== null || uri === visit?.uri;
    setVisit({ uri, attempt: (visit?.attempt ?? 0) + (afresh ? 1 : 0) });
    if (afresh) setLoaded(0);
    setFailure(null);
  };

  const crash = (): void => {
    onLost();
    setFailure(CRASHED);
  };

  const events: WebViewProps = {
    onLoadProgress: ({ nativeEvent }) => setLoaded(nativeEvent.progress),
    onLoad: () => setLoaded(1),
    onNavigationStateChange: (state) => {
      setCanGoBack(state.canGoBack);
      if (!editing && isWebAddress(state.url)) setTyped(state.url);
    },
    onError: (event) => {
      // Or else the library draws an error page of its own.
      event.preventDefault();
      const error = event.nativeEvent;
      onLost();
      setLoaded(0);
      void isOffline().then((offline) =>
        setFailure(describeFailure(error, offline)),
      );
    },
    onRenderProcessGone: crash,
    onContentProcessDidTerminate: crash,
  };

  return {
    typed,
    type: (text) => {
      setTyped(text);
      setRefusal(null);
    },
    setEditing,
    refusal,
    load,
    visit,
    loaded,
    ready: loaded >= USABLE_SHARE && !failure,
    canGoBack: canGoBack && !failure,
    failure,
    events,
  };
};
