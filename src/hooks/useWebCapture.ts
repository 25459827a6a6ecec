import { router } from 'expo-router';
import type { RefObject } from 'react';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { AppState, Keyboard } from 'react-native';
import type { WebView } from 'react-native-webview';
import { shootView } from '@/device/shootView';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import { projectFromPage } from '@/toolbox/web/projectFromPage';
import type { PageDriver } from '@/toolbox/web/types';

export interface WebCapture extends Omit<JobRunner, 'run'> {
  start: () => void;
  stop: () => void;
  stopping: boolean;
  /** Takes whatever the page posts. */
  receive: (message: unknown) => void;
}

/** Captures the page in `webView`, by shots of the `frame` around it, and opens the Editor. */
export const useWebCapture = (
  webView: RefObject<WebView | null>,
  frame: RefObject<View | null>,
): WebCapture => {
  const { run, ...runner } = useJob();
  const [listeners] = useState(() => new Set<(message: unknown) => void>());
  const [stopping, setStopping] = useState(false);
  const stopper = useRef<AbortController | null>(null);

  // A page out of sight is not drawn, so its shots would be blank.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') stopper.current?.abort();
    });
    return () => watch.remove();
  }, []);

  const start = async (): Promise<void> => {
    const page: PageDriver<Uint8Array> = {
      run: (script) => webView.current?.injectJavaScript(script),
      listen: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      shoot: () => shootView(frame),
    };
    Keyboard.dismiss();
    setStopping(false);
    const result = await run((job) => {
      stopper.current = new AbortController();
      return projectFromPage(page, { ...job, stop: stopper.current.signal });
    });
    if (!result) return;
    const { project, notice } = result;
    router.replace({
      pathname: '/project/[id]',
      params: { id: project.id, ...(notice && { notice }) },
    });
  };

  return {
    ...runner,
    start: () => void start(),
    stop: () => {
      stopper.current?.abort();
      setStopping(true);
    },
    stopping,
    receive: (message) => listeners.forEach((listener) => listener(message)),
  };
};
