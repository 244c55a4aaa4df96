/** The value of the `auth_token` cookie that the stand-ins accept as a signed-in session. */
export const SAMPLE_AUTH_TOKEN = 'sample-auth-token';

export const hasSampleSession = (cookieHeader: string | null): boolean =>
  cookieHeader?.split(/;\s*/).includes(`auth_token=${SAMPLE_AUTH_TOKEN}`) ??
  false;
