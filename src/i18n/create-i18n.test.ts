import { createI18n, resolveLocale } from './create-i18n';
import { getErrorMessage } from './error-message';

function parseLocale(tag: string) {
  const [languageCode, regionCode = null] = tag.split('-');
  return { languageCode, regionCode };
}

test.each([
  ['system', ['fr-CA', 'en-US'], 'fr-CA'],
  ['system', ['en-US', 'fr-CA'], 'en-US'],
  ['system', ['de-CH', 'fr-CH'], 'fr-CH'],
  ['system', ['fr'], 'fr-FR'],
  ['system', ['de-DE'], 'en-GB'],
  ['system', [], 'en-GB'],
  ['fr', ['en-US'], 'fr-FR'],
  ['en', ['fr-FR', 'en-US'], 'en-US'],
])(
  'resolveLocale with the setting %s and device locales %j returns %s',
  (setting, tags, expectedLocale) => {
    expect(resolveLocale(setting, tags.map(parseLocale))).toBe(expectedLocale);
  },
);

test.each([
  ['fr-FR', 0, '0\u00A0donne'],
  ['fr-FR', 1, '1\u00A0donne'],
  ['fr-CA', 2, '2\u00A0donnes'],
  ['en-GB', 0, '0 rounds'],
  ['en-US', 1, '1 round'],
])('the %s plural of %d is "%s"', (locale, count, expectedText) => {
  expect(createI18n(locale).t('common.roundCount', { count })).toBe(expectedText);
});

test.each([
  ['fr-FR', 1, '1er'],
  ['fr-FR', 21, '21e'],
  ['en-GB', 2, '2nd'],
  ['en-GB', 3, '3rd'],
  ['en-GB', 11, '11th'],
  ['en-GB', 21, '21st'],
])('the %s ordinal of %d is "%s"', (locale, count, expectedText) => {
  expect(createI18n(locale).t('common.rank', { count, ordinal: true })).toBe(expectedText);
});

describe.each(['{{x}}', '{{target}}', '{{kind}}', '$t(common.save)', '$&', '<b>A & "B"</b>'])(
  'the name %s',
  (name) => {
    const { t } = createI18n('en-GB');

    test('is interpolated literally into a message', () => {
      expect(t('players.mergeTitle', { source: name, target: 'Hugo' })).toBe(
        `Merge ${name} into Hugo?`,
      );
    });

    test('is interpolated literally into an error message', () => {
      expect(getErrorMessage(t, { kind: 'duplicateName', name })).toBe(
        `There is already a player called ${name}.`,
      );
    });
  },
);
