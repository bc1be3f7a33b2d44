// A name for a shared file. It may hold a customer's name, which must never become a path.
const MAX_CHARACTERS = 60;

export const fileNameOf = (wanted, extension) => {
  const stem = wanted
    .replace(new RegExp(`\\.${extension}$`), '')
    .replace(/[\s/\\:*?"<>|%#[\]^{}`]+/g, ' ')
    .replace(/^[. ]+/, '');
  // Sixty characters of four bytes each still fit a file system's 255 bytes.
  return `${[...stem].slice(0, MAX_CHARACTERS).join('').trim() || 'Document'}.${extension}`;
};
