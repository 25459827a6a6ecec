// The reader page's own script: passes messages between the app and the worker.
import type { ReaderMessage } from '@/device/ocr/types';

declare const ReactNativeWebView:
  { postMessage: (json: string) => void } | undefined;

const tell = (message: ReaderMessage): void => {
  const json = JSON.stringify(message);
  if (typeof ReactNativeWebView === 'undefined') parent.postMessage(json, '*');
  else ReactNativeWebView.postMessage(json);
};

const source = document.getElementById('worker')?.textContent ?? '';
const worker = new Worker(
  URL.createObjectURL(new Blob([source], { type: 'text/javascript' })),
);
worker.onmessage = ({ data }: MessageEvent<ReaderMessage>) => tell(data);
worker.onerror = ({ message }) => tell({ kind: 'failure', cause: message });

// Android's WebView sends its messages to the document, so they are caught on the way down.
addEventListener('message', ({ data }) => worker.postMessage(data), true);
