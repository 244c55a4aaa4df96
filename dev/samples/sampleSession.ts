/** The value of the `auth_token` cookie that the stand-ins accept as a signed-in session. */
export const SAMPLE_AUTH_TOKEN = 'sample-auth-token';

export const hasSampleSession = (cookieHeader: string | null): boolean =>
  cookieHeader?.split(/;\s*/).includes(`auth_token=${SAMPLE_AUTH_TOKEN}`) ??
  false;

/** The only login that the stand-in's sign-in page accepts. */
export const SAMPLE_LOGIN = {username: 'demo', password: 'nuthatch'};
