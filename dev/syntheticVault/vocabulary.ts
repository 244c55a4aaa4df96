import {repeat, type Random} from './random';

const COMMON_WORDS = `
  the to a of and in is you that it for on this with my be are we just at have not so was but all
  what from like new one how when out about time now more people today day good first make love see
  here work world year video great best think know thread photo night morning city music design light
  home story water coffee friends mountain river garden recipe science space history travel winter`
  .trim()
  .split(/\s+/);

const ACCENTED_WORDS =
  'café résumé naïve über São mañana crème déjà Zürich façade Ångström piñata Ελλάδα οδός'.split(
    ' ',
  );

const ONSETS =
  't s r n l m d c p b h f g w v k st th ch sh tr pr br cl gr j z qu'.split(
    ' ',
  );
const VOWELS = 'e a i o u ea ou y ai oo'.split(' ');
const ENDINGS = ['', ...'s n r t d l ng m st ck nt ll x'.split(' ')];

const listCharacters = (firstCodePoint: number, count: number): string[] =>
  Array.from({length: count}, (_, offset) =>
    String.fromCodePoint(firstCodePoint + offset),
  );

const HAN_CHARACTERS = listCharacters(0x4e00, 3500);
const KANA = [...listCharacters(0x3042, 80), ...listCharacters(0x30a2, 80)];
const ARABIC_LETTERS = listCharacters(0x0627, 20);
const ARABIC_VOWEL_MARKS = listCharacters(0x064e, 3);
const EMOJI = ['❤️', '👍🏽', '👩‍💻', ...listCharacters(0x1f600, 60)];

/** Invented words, each list with the most frequent first. */
export interface Vocabulary {
  latinWords: string[];
  chineseWords: string[];
  japaneseWords: string[];
  arabicWords: string[];
}

export const createLatinWord = (random: Random): string =>
  repeat(
    1 + random.getInteger(3),
    () => random.pickByRank(ONSETS) + random.pickByRank(VOWELS),
  ).join('') + random.pickByRank(ENDINGS);

const createHanWord = (random: Random): string =>
  repeat(1 + random.getInteger(3), () =>
    random.pickByRank(HAN_CHARACTERS),
  ).join('');

const createJapaneseWord = (random: Random): string =>
  (random.isChance(0.6) ? createHanWord(random) : '') +
  repeat(1 + random.getInteger(3), () => random.pickByRank(KANA)).join('');

const createArabicWord = (random: Random): string =>
  repeat(
    3 + random.getInteger(4),
    () =>
      random.pick(ARABIC_LETTERS) +
      (random.isChance(0.1) ? random.pick(ARABIC_VOWEL_MARKS) : ''),
  ).join('');

const createUniqueWords = (
  count: number,
  createWord: () => string,
): string[] => [...new Set(repeat(count, createWord))];

export const createVocabulary = (random: Random): Vocabulary => ({
  latinWords: [
    ...COMMON_WORDS,
    ...ACCENTED_WORDS,
    ...createUniqueWords(50_000, () => createLatinWord(random)),
  ],
  chineseWords: createUniqueWords(12_000, () => createHanWord(random)),
  japaneseWords: createUniqueWords(12_000, () => createJapaneseWord(random)),
  arabicWords: createUniqueWords(5000, () => createArabicWord(random)),
});

export const capitalizeWord = (word: string): string =>
  word.charAt(0).toUpperCase() + word.slice(1);

export const createLatinText = (
  random: Random,
  vocabulary: Vocabulary,
  wordCount: number,
): string =>
  `${capitalizeWord(repeat(wordCount, () => random.pickByRank(vocabulary.latinWords)).join(' '))}.`;

/** 15% Japanese or Chinese, 3% Arabic, 3% long, and a fifth with an emoji. */
export const createPostText = (
  random: Random,
  vocabulary: Vocabulary,
): string => {
  const wordCount = random.isChance(0.03)
    ? 80 + random.getInteger(320)
    : 4 + random.getInteger(36);
  const joinWords = (words: readonly string[], separator: string): string =>
    repeat(wordCount, () => random.pickByRank(words)).join(separator);
  const percentile = random.getInteger(100);
  const emoji = random.isChance(0.2) ? ` ${random.pickByRank(EMOJI)}` : '';
  if (percentile < 10) {
    return `${joinWords(vocabulary.japaneseWords, '')}。${emoji}`;
  }
  if (percentile < 15) {
    return `${joinWords(vocabulary.chineseWords, '')}。${emoji}`;
  }
  if (percentile < 18) {
    return joinWords(vocabulary.arabicWords, ' ') + emoji;
  }
  return createLatinText(random, vocabulary, wordCount) + emoji;
};
