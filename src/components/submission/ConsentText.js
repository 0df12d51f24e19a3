import { splitConsentParagraphs } from '../../utils/consentParagraphs';
import { Column, ThemedText } from '../ui';

/** The plain text `body` of a consent form, set as headings and paragraphs. */
const ConsentText = ({ body }) => (
  <Column gap="lg">
    {splitConsentParagraphs(body).map(({ heading, text }, index) => (
      <Column key={index} gap="xs">
        {Boolean(heading) && (
          <ThemedText role="heading" weight="semibold">
            {heading}
          </ThemedText>
        )}
        <ThemedText selectable variant="paragraph">
          {text}
        </ThemedText>
      </Column>
    ))}
  </Column>
);

export default ConsentText;
