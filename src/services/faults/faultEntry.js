// Reduces an error to what the fault log may keep: its type and stack frames. The message is
// dropped, because it can quote typed text: "Unexpected token in 'Ann Lee, 4 Mill Lane'".
const MOST_FRAMES = 8;

// "    at save (https://host/app.js:1:2)" in V8 and Hermes; "save@https://host/app.js:1:2" elsewhere.
const CALLER = /^(?:\s+at (?:async |new )?([\w$.<>]+) \(|([\w$.<>/]+)@)/;
const PLACE = /([\w.-]+\.(?:js|bundle|jsbundle))(?:[/?][^\s:]*)?(:\d+:\d+)\)?$/;

const frameIn = line => {
  const [, file, position] = PLACE.exec(line) ?? [];
  const [, inV8, elsewhere] = CALLER.exec(line) ?? [];
  return file ? [`${inV8 ?? elsewhere ?? '?'} ${file}${position}`] : [];
};

const framesOf = ({stack, message}) =>
  String(stack)
    // A stack begins with the message, which can run to several lines.
    .replace(message, '')
    .split('\n')
    .flatMap(frameIn)
    .slice(0, MOST_FRAMES);

const onlyIf = (pattern, value) => (pattern.test(value) ? String(value) : null);

/** Gives `{kind, frames}`, such as "AxiosError ERR_BAD_RESPONSE 500" and ["pull app.js:1:2"]. */
export const faultEntryOf = thrown => {
  const error = Object(thrown);
  const kind = [
    onlyIf(/^[A-Za-z]*(Error|Exception)$/, error.name) ?? 'Unknown',
    onlyIf(/^(ERR|SQLITE)_[A-Z_]+$/, error.code),
    onlyIf(/^\d{3}$/, error.response?.status),
  ];
  return {kind: kind.filter(Boolean).join(' '), frames: framesOf(error)};
};
