import { matchPastedReferences } from './rejection';

const operations = [{ reference: 'OP-00012' }, { reference: 'OP-00102' }, { reference: null }];

it.each([
  ['a spreadsheet column', 'OP-00012\r\nOP-00102\r\n'],
  ['a list from an email', '- op-00012, OP\u201100102.'],
  ['references without their zeros', '"OP-12";OP102'],
  ['a repeated reference', 'OP-00012 OP-00102 OP-00012'],
])('matches %s', (_description, pastedText) => {
  expect(matchPastedReferences(pastedText, operations)).toEqual({
    operations: operations.slice(0, 2),
    unknownReferences: [],
  });
});

it('reports the references that match no operation', () => {
  expect(matchPastedReferences('OP-00012 OP-00120', operations).unknownReferences).toEqual([
    'OP-00120',
  ]);
});
