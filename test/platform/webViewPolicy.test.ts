import {
  decideNavigation,
  getSafariUserAgent,
  HTML_BASE_URL,
  normalizePageUrl,
} from '../../lib/Platform/Views/webViewPolicy';

const SIGN_IN = {
  source: {uri: 'https://x.com/i/flow/login'},
  shouldLoadUrl: url => url.startsWith('https://x.com/'),
};

test.each([
  ['https://x.com/home', true, 'allow'],
  ['https://example.test/', true, 'refuse'],
  ['twitter://timeline', true, 'refuse'],
  [HTML_BASE_URL, true, 'refuse'],
  ['https://challenge.example.test/', false, 'allow'],
  ['x-safari-https://redirect.x.com/login', true, 'fail'],
])(
  'the decision for %s with isTopFrame=%s is %s',
  (url, isTopFrame, expected) => {
    expect(decideNavigation({url, isTopFrame}, SIGN_IN)).toBe(expected);
  },
);

test.each([
  ['https://x.com/home', 'allow'],
  ['https://example.test/', 'refuse'],
  ['intent://timeline#Intent;scheme=twitter;end', 'refuse'],
  ['blob:https://challenge.example.test/1', 'allow'],
])(
  'on Android, which omits isTopFrame, the decision for %s is %s',
  (url, expected) => {
    expect(decideNavigation({url}, SIGN_IN)).toBe(expected);
  },
);

test('an html source loads although the caller refuses every URL', () => {
  const props = {source: {html: '<canvas>'}, shouldLoadUrl: () => false};

  expect(decideNavigation({url: HTML_BASE_URL, isTopFrame: true}, props)).toBe(
    'allow',
  );
});

test.each([
  ['17.5.1', 'OS 17_5 like', 'Version/17.5 Mobile/15E148 Safari/604.1'],
  ['27.0', 'OS 18_6 like', 'Version/27.0 Mobile/15E148 Safari/604.1'],
])("the user agent on iOS %s is Safari's", (version, system, browser) => {
  const userAgent = getSafariUserAgent(version);

  expect(userAgent).toContain(system);
  expect(userAgent).toContain(browser);
});

test.each([
  ['https://x.com', 'https://x.com/'],
  ['https://x.com/home', 'https://x.com/home'],
])('the page URL %s becomes %s', (url, expectedUrl) => {
  expect(normalizePageUrl(url)).toBe(expectedUrl);
});
