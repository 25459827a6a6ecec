/** 50 characters of four bytes each leave room for a suffix within the usual 255 bytes. */
const LONGEST = 50;

/** A user's text as the stem of a file name that is safe in every file system and in a URI. */
export const safeFileName = (name: string, fallback: string): string => {
  const plain = name
    .replace(/:/g, '.')
    .replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g, ' ')
    .replace(/[\s/\\*?"<>|#%[\]{}^`]+/g, ' ');
  const short = Array.from(plain).slice(0, LONGEST).join('');
  return short.replace(/^[. ]+|[. ]+$/g, '') || fallback;
};
