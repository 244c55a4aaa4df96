import {EMPTY_FILTER} from '../../../lib/Helpers/defaultQuery';
import {
  countActiveFilters,
  filterTagsByName,
  listActiveFilters,
  selectRangeDay,
} from '../../../lib/Helpers/postFilters';
import {
  getVaultQueryStore,
  replaceVaultFilterTag,
} from '../../../lib/Stores/postQueryStore';
import {createTestVault} from '../../support/testVault';

const NOW_MS = new Date(2027, 0, 10).getTime();
const TAGS = [
  {id: 'a', name: 'Café'},
  {id: 'b', name: 'hiking'},
];

const createRange = (firstDay, lastDay) => ({
  field: 'savedAt',
  firstDay,
  lastDay,
});

test.each([
  ['starts a range', null, createRange('2027-01-05', '2027-01-05')],
  [
    'extends an earlier day',
    createRange('2027-01-02', '2027-01-02'),
    createRange('2027-01-02', '2027-01-05'),
  ],
  [
    'extends a later day',
    createRange('2027-02-01', '2027-02-01'),
    createRange('2027-01-05', '2027-02-01'),
  ],
  [
    'replaces a finished range',
    createRange('2027-01-01', '2027-01-09'),
    createRange('2027-01-05', '2027-01-05'),
  ],
  ['clears the same day', createRange('2027-01-05', '2027-01-05'), null],
])('a press on a day %s', (_behavior, range, expectedRange) => {
  expect(selectRangeDay(range, 'savedAt', '2027-01-05')).toEqual(expectedRange);
});

test('each active filter has a label', () => {
  const filter = {
    ...EMPTY_FILTER,
    mediaTypes: ['video', 'text'],
    rating: 4,
    tags: ['b'],
    states: ['failed'],
    dateRange: createRange('2026-12-30', '2027-01-09'),
  };

  expect(
    listActiveFilters(filter, TAGS, NOW_MS).map(({label}) => label),
  ).toEqual([
    'Video',
    'Text only',
    '4 stars and up',
    'hiking',
    'Failed',
    'Saved Dec 30, 2026 – Jan 9',
  ]);
});

test('removing one tag from the filter keeps the other', () => {
  const [firstFilter] = listActiveFilters(
    {...EMPTY_FILTER, tags: ['a', 'b']},
    TAGS,
    NOW_MS,
  );

  expect(firstFilter.removal).toEqual({tags: ['b']});
});

test("a list's own scope is not an active filter", () => {
  expect(
    countActiveFilters({
      ...EMPTY_FILTER,
      collectionId: 'c',
      hasMedia: true,
      hasMissingMedia: true,
    }),
  ).toBe(0);
});

test('tags match ignoring case and accents', () => {
  expect(filterTagsByName(TAGS, ' CAFE')).toEqual([{id: 'a', name: 'Café'}]);
});

test.each([
  ['merged into another', 'c', ['c', 'b']],
  ['merged into one that is also in the filter', 'b', ['b']],
  ['deleted', null, ['b']],
])(
  "the Vault's filter follows a tag that is %s",
  async (_change, newTagId, expectedTagIds) => {
    const vault = await createTestVault();
    const store = getVaultQueryStore(vault);
    store.setState({filter: {...EMPTY_FILTER, tags: ['a', 'b']}});

    replaceVaultFilterTag(vault, 'a', newTagId);

    expect(store.getState().filter.tags).toEqual(expectedTagIds);
  },
);
