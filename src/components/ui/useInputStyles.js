import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  textVariants,
} from '../../theme';

// A line height misaligns single-line inputs on iOS.
const { lineHeight, ...inputFont } = textVariants.body;

/** The styles that every input shares. */
const useInputStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.cardBackground,
  },
  activeFrame: {
    borderColor: colors.controlBorderActive,
    boxShadow: `inset 0 0 0 1px ${colors.controlBorderActive}`,
  },
  invalidFrame: {
    borderColor: colors.textDanger,
    backgroundColor: colors.dangerBackground,
    boxShadow: `inset 0 0 0 1px ${colors.textDanger}`,
  },
  input: {
    ...inputFont,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    color: colors.textDefault,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default useInputStyles;
