import {getTextDirection} from '../../../lib/Helpers/textDirection';

test.each([
  ['Arabic', 'مرحبا world', 'rtl'],
  ['Hebrew after digits and an emoji', '12 🌄 שלום', 'rtl'],
  [
    'Arabic after a mention and a link',
    '@demo https://example.com/a مرحبا',
    'rtl',
  ],
  ['English that quotes Arabic', 'Hello مرحبا', 'ltr'],
  ['Japanese', 'こんにちは', 'ltr'],
  ['empty text', '', 'ltr'],
])('the direction of %s follows its first letter', (_name, text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});
