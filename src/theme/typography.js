export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const defineVariant = (fontSize, lineHeight, weight, letterSpacing) => ({
  fontSize,
  lineHeight,
  fontFamily: fontFamilies[weight],
  letterSpacing,
});

export const textVariants = {
  jumbo: defineVariant(36, 44, 'bold', -0.8),
  display: defineVariant(28, 34, 'bold', -0.6),
  title: defineVariant(24, 30, 'bold', -0.5),
  heading: defineVariant(18, 24, 'semibold', -0.25),
  body: defineVariant(16, 22, 'regular', -0.15),
  paragraph: defineVariant(16, 24, 'regular', -0.15),
  small: defineVariant(14, 20, 'regular', -0.1),
  chip: defineVariant(13, 18, 'semibold', -0.05),
  caption: defineVariant(12, 16, 'semibold', 0),
};
