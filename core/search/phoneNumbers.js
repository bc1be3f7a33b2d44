// One phone number can be written with its country code or without. The business's
// country is not known, so a code may be any one to three digits.
const CODE_LENGTHS = [1, 2, 3];
// As in 447700900123, which is how WhatsApp writes a number.
const CODE_WITH_NO_PLUS = /^[1-9]\d{10,}$/;
const SHORTEST_NUMBER = 6;

/** Each way to read stored digits as `{code, national}`, with no 0 before `national`. */
export const phoneReadings = digits => {
  const isInternational = digits.startsWith('00');
  const bare = isInternational ? digits.slice(2) : digits;
  const codeLengths = [
    ...(isInternational ? [] : [0]),
    ...(isInternational || CODE_WITH_NO_PLUS.test(digits) ? CODE_LENGTHS : []),
  ];
  return codeLengths.map(length => ({
    code: bare.slice(0, length),
    national: bare.slice(length).replace(/^0/, ''),
  }));
};

/**
 * Returns a test for the same number: +44 7700 900123 matches 07700 900123, but not
 * +33 7700 900123.
 */
export const samePhoneAs = digits => {
  const readings = phoneReadings(digits).filter(
    ({national}) => national.length >= SHORTEST_NUMBER,
  );
  const isReading = other =>
    readings.some(
      ({code, national}) =>
        national === other.national &&
        (code === other.code || !code || !other.code),
    );
  return other => other === digits || phoneReadings(other).some(isReading);
};
