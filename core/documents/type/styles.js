// The type scale, in CSS pixels on the page (12 px is 9 pt). `phone` is the size
// on the customer's page, and `tracking` is in ems.
const style = (face, size, leading, phone, tracking = 0) => ({
  face,
  size,
  leading,
  phone,
  tracking,
});

export const TYPE = {
  small: style('regular', 10.5, 15, 14),
  label: style('strong', 10.5, 15, 13),
  body: style('regular', 12, 18, 16),
  strong: style('strong', 12, 18, 16),
  heading: style('strong', 14, 20, 19, -0.01),
  subject: style('strong', 19, 25, 23, -0.015),
  headline: style('strong', 24, 30, 26, -0.02),
  title: style('strong', 42, 48, 36, -0.03),
  serifHeading: style('serif', 18, 22, 23),
  serifSubject: style('serif', 25, 30, 27, -0.01),
  serifTitle: style('serif', 34, 40, 34, -0.015),
};
