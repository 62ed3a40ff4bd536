import { uniq } from 'es-toolkit/array';
import { flattenObject, mapValues } from 'es-toolkit/object';

import { getMessages } from '.';

function getVariablesByKey(language: 'en' | 'fr') {
  return mapValues(flattenObject(getMessages(language)), (message) =>
    uniq(message.match(/{{.*?}}/g) ?? []).sort(),
  );
}

test('each message has the same interpolation variables in French and English', () => {
  expect(getVariablesByKey('fr')).toEqual(getVariablesByKey('en'));
});

describe.each(['en', 'fr'])('%s messages', (language) => {
  const messages = flattenObject(getMessages(language));
  const keys = Object.keys(messages);

  function listKeysWithSuffix(suffix: string) {
    return keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  }

  test('no message is blank', () => {
    expect(keys.filter((key) => messages[key].trim() === '')).toEqual([]);
  });

  test('each plural has the forms one and other', () => {
    expect(listKeysWithSuffix('_one')).toEqual(listKeysWithSuffix('_other'));
  });
});
