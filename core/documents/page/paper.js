// Paper sizes in CSS pixels. iOS ignores page-break CSS: it scales the HTML to
// the paper's width and cuts it every paper's height. So each of our pages is
// as wide as the paper and a hair shorter, and any printer's cuts fall between.
export const PAPERS = {
  A4: {label: 'A4', size: 'A4', width: 794, height: 1122},
  Letter: {label: 'US Letter', size: 'letter', width: 816, height: 1055},
};

export const paperNamed = name =>
  Object.hasOwn(PAPERS, name) ? PAPERS[name] : PAPERS.A4;

/** The grey border round the pages when they are shown on a screen. */
export const DESK_MARGIN = 20;
