// Merges two phones' versions of a text, keeping the lines of both.

/** The index of `line` in `lines`, preferring a match at or after `from`; or -1. */
const placeOf = (line, lines, from) =>
  lines.includes(line, from) ? lines.indexOf(line, from) : lines.indexOf(line);

/**
 * All of `mine`, plus each line that only `theirs` has, inserted after the shared
 * line that it followed.
 */
export const joinedText = (theirs, mine) => {
  const myLines = mine.split('\n');
  const myWords = myLines.map(line => line.trim());
  // `added[n]` holds their lines that go after the first n of mine.
  const added = Array.from({length: myLines.length + 1}, () => []);
  let after = 0;
  let blanks = [];
  for (const line of theirs.split('\n')) {
    if (!line.trim()) {
      blanks.push(line);
      continue;
    }
    const place = placeOf(line.trim(), myWords, after);
    if (place < 0) {
      added[after].push(...blanks, line);
    } else {
      after = place + 1;
    }
    blanks = [];
  }
  return added
    .flatMap((lines, at) => [...lines, ...myLines.slice(at, at + 1)])
    .join('\n');
};
