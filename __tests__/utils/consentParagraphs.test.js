import { splitConsentParagraphs } from '../../src/utils/consentParagraphs';

it.each(['\n', '\r\n'])('splits headings and paragraphs at %j', newline => {
  const body = ['What we share', 'Your name.', '', 'Ask us.'].join(newline);

  expect(splitConsentParagraphs(body)).toEqual([
    { heading: 'What we share', text: 'Your name.' },
    { heading: null, text: 'Ask us.' },
  ]);
});

it.each(['One line', 'A sentence.\nAnother one.', `${'a'.repeat(61)}\nMore`])(
  'finds no heading in %j',
  text => {
    expect(splitConsentParagraphs(text)).toEqual([{ heading: null, text }]);
  },
);
