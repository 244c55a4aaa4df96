import {SIGN_IN_URL} from '../../../lib/Apis/xWebPages';
import {SAMPLE_AUTH_TOKEN, SAMPLE_LOGIN} from '../../samples/sampleSession';
import {buildPageBody} from '../formats/pageLayout';
import {buildPage} from '../formats/pages';
import {sendHtml, sendRedirect, type Route} from '../route';
import {mapToStandInUrl} from '../standInUrl';

const buildSignInPage = (isRejected: boolean): string =>
  buildPage([], {
    bodyHtml: buildPageBody(
      'Sign in',
      `<form action="${mapToStandInUrl(SIGN_IN_URL, '')}">
         <label>Username <input name="username" autocapitalize="none"></label>
         <label>Password <input name="password" type="password"></label>
         ${isRejected ? '<span role="alert">Wrong username or password.</span>' : ''}
         <button>Log in</button>
         <small>Test login: ${SAMPLE_LOGIN.username} / ${SAMPLE_LOGIN.password}</small>
       </form>
       <p><a href="https://accounts.example.test/">Sign in with another provider</a></p>`,
    ),
  });

const signInRoute: Route = {
  hosts: ['x.com'],
  pathPattern: /^\/i\/flow\/login$/,
  respond: ({query: {username, password}}, response) => {
    if (
      username === SAMPLE_LOGIN.username &&
      password === SAMPLE_LOGIN.password
    ) {
      // X marks auth_token HttpOnly. The preview's cookie store could not read such a cookie.
      response.setHeader('Set-Cookie', [
        `auth_token=${SAMPLE_AUTH_TOKEN}; Path=/`,
        'ct0=sample-csrf-token; Path=/',
      ]);
      sendRedirect(response, 'https://x.com/home');
    } else {
      sendHtml(response, buildSignInPage(username !== undefined));
    }
  },
};

const homeRoute: Route = {
  hosts: ['x.com'],
  pathPattern: /^\/home$/,
  respond: (_request, response) =>
    sendHtml(
      response,
      buildPage([], {isSignedIn: true, bodyHtml: buildPageBody('Home', '')}),
    ),
};

export const SIGN_IN_ROUTES = [signInRoute, homeRoute];
