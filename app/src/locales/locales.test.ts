import en from './en';
import hi from './hi';

/** Maps the full key of each text to its placeholders, of i18next or of joi. */
function collectPlaceholders(texts: object, prefix = '') {
  const entries = Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, new Set(value.match(/\{\{.+?\}\}|\{#\w+\}/g))]]
      : Object.entries(collectPlaceholders(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

test('Hindi has the same keys and placeholders as English', () => {
  expect(collectPlaceholders(hi)).toEqual(collectPlaceholders(en));
});
