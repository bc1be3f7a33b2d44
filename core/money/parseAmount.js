/** Reads an amount as it was typed. */
export const parseAmount = text => {
  const digits = String(text)
    .trim()
    .replace(/^[£$€]/, '');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(digits)
    ? {value: Number(digits)}
    : {problem: 'Type a number, such as 12.50.'};
};
