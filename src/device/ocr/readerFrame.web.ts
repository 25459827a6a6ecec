import type { ReaderFrame, ReaderMessage } from '@/device/ocr/types';

export const openFrame = (
  uri: string,
  onMessage: (message: ReaderMessage) => void,
): ReaderFrame => {
  const frame = document.createElement('iframe');
  const listen = ({ source, data }: MessageEvent<string>): void => {
    if (source === frame.contentWindow) onMessage(JSON.parse(data));
  };
  addEventListener('message', listen);
  Object.assign(frame, {
    src: uri,
    hidden: true,
    // A frame reports no errors: it loads an error page instead.
    onload: () => {
      if (!frame.contentDocument?.getElementById('worker'))
        onMessage({ kind: 'failure', cause: 'the reader did not load.' });
    },
  });
  document.body.append(frame);
  return {
    send: (base64) => frame.contentWindow?.postMessage(base64, location.origin),
    close: () => {
      removeEventListener('message', listen);
      frame.remove();
    },
  };
};

/** A browser's frame needs no place on the screen. */
export const ReaderHost = (): null => null;
