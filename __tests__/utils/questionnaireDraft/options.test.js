import { setOptionText } from '../../../src/utils/questionnaireDraft/options';

const OPTIONS = [
  { id: 'first', text: '' },
  { id: 'last', text: 'Other' },
];

it.each([
  ['typed text with a trailing space', 'Not at ', ['Not at ']],
  ['LF line ends', 'Mild\nSevere', ['Mild', 'Severe']],
  ['CRLF and blank lines', '\r\n Mild \r\n\r\nSevere\r\n', ['Mild', 'Severe']],
  ['bullets', '• Mild\n- Severe\n\uf0b7\tWorst', ['Mild', 'Severe', 'Worst']],
  ['negative numbers', '-1\n-2', ['-1', '-2']],
  ['only a line break', '\n', ['']],
])('makes one option for each line of %s', (_name, text, expectedTexts) => {
  const options = setOptionText(OPTIONS, 'first', text);

  expect(options.map(option => option.text)).toEqual([
    ...expectedTexts,
    'Other',
  ]);
});
