import { Card, Column, ThemedText } from '../ui';

/** A card of related fields under a `title`. */
const FormSection = ({ title, hint, children }) => (
  <Card>
    <Column gap="xxs">
      <ThemedText role="heading" variant="heading">
        {title}
      </ThemedText>
      {Boolean(hint) && (
        <ThemedText variant="small" color="textSubtle">
          {hint}
        </ThemedText>
      )}
    </Column>
    {children}
  </Card>
);

export default FormSection;
