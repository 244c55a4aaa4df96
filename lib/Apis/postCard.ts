import {parseJson} from '../Helpers/json';
import {getArray, getString, getValue, isObject} from './jsonAccess';

const LIVE_CARD_NAME_REGEXP = /broadcast|audiospace/;
const STREAM_BINDING_KEYS = ['player_stream_url', 'amplify_url_vmap'];

const getCard = (tweet: unknown): unknown =>
  getValue(tweet, 'card.legacy', 'card');

/** `binding_values` is a list of `{key, value}` in GraphQL and a map in the embed reply. */
const getBinding = (card: unknown, key: string): string | undefined => {
  const listItem = getArray(card, 'binding_values').find(
    binding => getString(binding, 'key') === key,
  );
  return (
    getString(listItem, 'value.string_value') ??
    getString(card, `binding_values.${key}.string_value`)
  );
};

/** Returns the media entities of a unified card in display order. */
export const getCardMediaEntities = (tweet: unknown): unknown[] => {
  const card = parseJson(getBinding(getCard(tweet), 'unified_card') ?? '{}');
  const entitiesById = getValue(card, 'media_entities');
  if (!isObject(entitiesById)) {
    return [];
  }
  const displayedIds = Object.values(getValue(card, 'component_objects') ?? {})
    .flatMap(component => [
      getValue(component, 'data'),
      ...getArray(component, 'data.media_list'),
    ])
    .map(item => getString(item, 'id') ?? '');
  const entityIds = new Set(Object.keys(entitiesById));
  return Array.from(new Set([...displayedIds, ...entityIds]))
    .filter(id => entityIds.has(id))
    .map(id => entitiesById[id]);
};

/** True for a broadcast, a Space, or an old video card, none of which has a direct MP4. */
export const hasStreamCard = (tweet: unknown): boolean => {
  const card = getCard(tweet);
  return (
    LIVE_CARD_NAME_REGEXP.test(getString(card, 'name') ?? '') ||
    STREAM_BINDING_KEYS.some(key => getBinding(card, key) !== undefined)
  );
};
