// Spacing, corners and sizes, in points.
export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {
  small: 8,
  control: 12,
  card: 14,
  header: 18,
  float: 20,
  round: 999,
};

export const sizes = {
  target: 48,
  input: 56,
  icon: 22,
  smallIcon: 18,
  tabBar: 66,
  column: 720,
  wideColumn: 1280,
  wideWindow: 740,
  sidePanel: 392,
};

/** A second tap within this time and distance of the first counts as a double tap. */
export const doubleTap = {ms: 400, longMs: 1500, reach: 32};

/** Keeps content to a readable width on a wide window. */
export const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
};
