export interface LoadFailure {
  title: string;
  message: string;
}

/** NSURLErrorAppTransportSecurityRequiresSecureConnection. */
const IOS_NEEDS_HTTPS = -1022;

export const CRASHED: LoadFailure = {
  title: 'The page closed',
  message: 'It may have needed more memory than the phone had free.',
};

/** Android gives one code for a mistyped host and for no network, so `offline` comes from the system. */
export const describeFailure = (
  { code, description }: { code: number; description: string },
  offline: boolean,
): LoadFailure => {
  if (offline)
    return {
      title: "Page can't load offline",
      message: 'Connect to the internet, then try again.',
    };
  if (
    code === IOS_NEEDS_HTTPS ||
    description.includes('ERR_CLEARTEXT_NOT_PERMITTED')
  )
    return {
      title: "This page isn't secure",
      message:
        'Your phone blocks plain http pages. Try the address with https instead.',
    };
  return {
    title: "Page can't load",
    message: `Check the address and your connection. (${description})`,
  };
};
