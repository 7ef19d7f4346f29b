import {de} from '../../translation/resources/de';
import {en} from '../../translation/resources/en';

/** Lists "key" for each string, and "key {{name" for each variable in it. A singular may spell out its count. */
function listKeysAndVariables(resource, key = '') {
  if (typeof resource !== 'string') {
    return Object.entries(resource).flatMap(([name, child]) =>
      listKeysAndVariables(child, `${key}.${name}`),
    );
  }
  const variables = key.endsWith('_one')
    ? []
    : (resource.match(/{{\w+/g) ?? []);
  return [key, ...variables.map(variable => `${key} ${variable}`)];
}

it('has the same keys and variables in German as in English', () => {
  expect(new Set(listKeysAndVariables(de))).toEqual(
    new Set(listKeysAndVariables(en)),
  );
});
