import { z } from 'zod';

/** A colon and digits after a dotted name are a port, not the end of a scheme. */
const SCHEME =
  /^(?!(?:localhost|[^:/]*\.[^:/]*):\d+(?:[/?#]|$))[a-z][a-z\d+.-]*:/i;
const HOST =
  /^https?:\/\/(?:[^\s/?#@\\]*@)?(?:localhost|\[[\da-f:]+\]|[^\s/?#@:.\\<>"']+(?:\.[^\s/?#@:.\\<>"']+)+\.?)(?::\d{1,5})?(?:[/?#]|$)/i;

export const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url);

/** What was typed, as an address to load. Without a scheme it is https. */
export const addressSchema = z
  .string()
  .trim()
  .min(1, 'Enter a web address, such as example.com.')
  .transform((typed) =>
    SCHEME.test(typed) ? typed : `https://${typed.replace(/^\/\//, '')}`,
  )
  .pipe(
    z
      .string()
      .refine(isWebAddress, 'Only http and https pages can be captured.')
      .regex(HOST, "That isn't a web address. Try one like example.com."),
  )
  .transform((url) =>
    url
      .replace(/^https?/i, (scheme) => scheme.toLowerCase())
      .replace(/\s/g, encodeURIComponent),
  );

/** Frames inside a page use these too. Any other scheme belongs to another app, or to the phone's files. */
export const mayLoad = ({
  url,
  isTopFrame,
}: {
  url: string;
  isTopFrame?: boolean;
}): boolean =>
  isWebAddress(url) ||
  /^about:(blank|srcdoc)/.test(url) ||
  (isTopFrame === false && /^(blob|data):/.test(url));
