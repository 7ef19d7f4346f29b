import {createCopyName} from '../../models/copy-name';

it.each([
  ['numbers the first copy', 'Pull', ['Pull'], 'Pull (2)'],
  ['skips a taken number', 'Pull', ['Pull (2)'], 'Pull (3)'],
  ['renumbers a copy of a copy', 'Pull (2)', ['Pull (2)'], 'Pull (3)'],
  ['shortens to maxLength', 'Motorway run', [], 'Motorwa (2)'],
  ['keeps surrogate pairs whole', '🏁🏁🏁🏁', [], '🏁🏁🏁 (2)'],
])('%s', (_behaviour, name, takenNames, expected) => {
  expect(createCopyName(name, takenNames, 11)).toBe(expected);
});
