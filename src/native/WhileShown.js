// A covered screen keeps its layout on a phone, so its list needs no holding.
export const WhileShown = ({children}) => children;
