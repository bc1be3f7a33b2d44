/* A family for each weight, named as on the phones. The range of weights stops a browser from thickening them. */
@font-face {
  font-family: 'Poppins-Regular';
  src: url('./fonts/Poppins-Regular.woff2');
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('./fonts/Poppins-Medium.woff2');
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('./fonts/Poppins-SemiBold.woff2');
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('./fonts/Poppins-Bold.woff2');
  font-weight: 100 900;
  font-display: swap;
}

/* Loaded only once a name needs them. */
@font-face {
  font-family: 'Poppins-Regular';
  src: url('./fonts/Poppins-Regular-Devanagari.woff2');
  font-weight: 100 900;
  font-display: swap;
  unicode-range: U+900-97F, U+200C-200D;
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('./fonts/Poppins-Medium-Devanagari.woff2');
  font-weight: 100 900;
  font-display: swap;
  unicode-range: U+900-97F, U+200C-200D;
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('./fonts/Poppins-SemiBold-Devanagari.woff2');
  font-weight: 100 900;
  font-display: swap;
  unicode-range: U+900-97F, U+200C-200D;
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('./fonts/Poppins-Bold-Devanagari.woff2');
  font-weight: 100 900;
  font-display: swap;
  unicode-range: U+900-97F, U+200C-200D;
}
