const TOKEN_IN_LINK = /(?:[?&]signInToken=|\/auth\/open\/)([\w-]+)/;

/** The token in a mailed link, or in the link that its page opens the app with. */
export const parseSignInLink = text => {
  const [, value] = TOKEN_IN_LINK.exec(text) ?? [];
  return value ? {value} : {problem: 'Paste the whole link from the email.'};
};
