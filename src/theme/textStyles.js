// Poppins, one family per weight: Android cannot pick a bundled face by fontWeight.
import {RFValue} from 'react-native-responsive-fontsize';

export const faces = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

const DESIGN_HEIGHT = 844;

// Font sizes scale with the screen, but by at most one point either way. Otherwise text
// would be huge in a desktop window and too small on a small phone.
const fitted = size =>
  Math.min(size + 1, Math.max(size - 1, 12, RFValue(size, DESIGN_HEIGHT)));

const style = (fontFamily, size, leading = 1.45) => ({
  fontFamily,
  fontSize: fitted(size),
  lineHeight: Math.round(fitted(size) * leading),
});

export const textStyles = {
  display: style(faces.bold, 32, 1.3),
  figure: style(faces.bold, 22, 1.35),
  title: style(faces.semiBold, 20, 1.35),
  heading: style(faces.semiBold, 17),
  strong: style(faces.semiBold, 15),
  body: style(faces.regular, 15),
  label: style(faces.medium, 14),
  small: style(faces.regular, 13),
  tiny: style(faces.medium, 12),
  // Below 16, Safari zooms the page to a focused field.
  input: {fontFamily: faces.regular, fontSize: 16},
};
