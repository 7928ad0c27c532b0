import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '..';
import { LANGUAGES } from '../languages';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const LOCALE_DIRECTORIES = ['src/i18n/locales', 'desktop/src/locales'];
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const PLURAL_SUFFIX = /_(one|other)$/;

const flattenMessages = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

/** Returns every message of `language` in `directory`, keyed as `file.json:dotted.key`. */
function readMessages(directory, language) {
  const languageDirectory = path.join(PROJECT_DIRECTORY, directory, language);
  const fileNames = existsSync(languageDirectory) ? readdirSync(languageDirectory) : [];
  return Object.fromEntries(
    fileNames
      .filter((fileName) => fileName.endsWith('.json'))
      .flatMap((fileName) => {
        const content = readFileSync(path.join(languageDirectory, fileName), 'utf8');
        return flattenMessages(JSON.parse(content), `${fileName}:`);
      }),
  );
}

/** Returns the `{{variables}}` and `<tags>` in `message`. */
const getPlaceholders = (message) => [...new Set(message.match(/{{.*?}}|<.*?>/g))].sort();

/** Maps each key that `language` needs to its placeholders. Plural forms follow English `_other`. */
function getExpectedPlaceholders(englishMessages, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.fromEntries(
    Object.entries(englishMessages)
      .filter(([key]) => !key.endsWith('_one'))
      .flatMap(([key, message]) => {
        const keys = PLURAL_SUFFIX.test(key)
          ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
          : [key];
        return keys.map((expectedKey) => [expectedKey, getPlaceholders(message)]);
      }),
  );
}

describe.each(LOCALE_DIRECTORIES)('%s', (directory) => {
  const englishMessages = readMessages(directory, 'en');

  it('has both English forms of every plural', () => {
    const getBaseKeys = (suffix) =>
      Object.keys(englishMessages)
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.replace(PLURAL_SUFFIX, ''));

    expect(getBaseKeys('_one')).toEqual(getBaseKeys('_other'));
  });

  it.each(TRANSLATED_LANGUAGES)('has the English keys and placeholders in %s', (language) => {
    const placeholders = Object.entries(readMessages(directory, language)).map(([key, message]) => [
      key,
      getPlaceholders(message),
    ]);

    expect(Object.fromEntries(placeholders)).toEqual(
      getExpectedPlaceholders(englishMessages, language),
    );
  });

  it.each(LANGUAGES)('has no blank message in %s', (language) => {
    const messages = Object.entries(readMessages(directory, language));

    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});

it.each(TRANSLATED_LANGUAGES)('registers every namespace of the phone app in %s', (language) => {
  const getNamespaces = (code) => Object.keys(i18n.getDataByLanguage(code)).sort();

  expect(getNamespaces(language)).toEqual(getNamespaces('en'));
});
