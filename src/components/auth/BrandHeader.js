import { useTranslation } from 'react-i18next';
import { Column, Logo, ThemedText } from '../ui';

/** The logo and product name above `tagline`. */
const BrandHeader = ({ tagline }) => {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="lg">
      <Logo size={88} />
      <Column align="center" gap="xxs">
        <ThemedText variant="jumbo" maxFontSizeMultiplier={1}>
          {t('brand.prefix')}
          <ThemedText variant="jumbo" tone="accent" maxFontSizeMultiplier={1}>
            {t('brand.suffix')}
          </ThemedText>
        </ThemedText>
        <ThemedText
          variant="heading"
          weight="regular"
          color="textSubtle"
          align="center"
        >
          {tagline}
        </ThemedText>
      </Column>
    </Column>
  );
};

export default BrandHeader;
