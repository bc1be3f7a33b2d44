// Hands a customer's number or address to the phone's own apps.
import {Linking} from 'react-native';
import {notify} from './notify';

const open = (url, failure) =>
  Linking.openURL(url).catch(() => notify(failure, {tone: 'error'}));

// Numbers are stored as digits; "+" dials abroad from every country, and "00" does not.
const dialled = phone => phone.replace(/^00/, '+');

/** "07700 900123" for a British mobile; other numbers stay unspaced. */
export const formatPhone = phone =>
  dialled(phone)
    .replace(/^(07\d{3})(\d{6})$/, '$1 $2')
    .replace(/^\+44(7\d{3})(\d{6})$/, '+44 $1 $2');

export const callNumber = phone =>
  open(`tel:${dialled(phone)}`, 'This device cannot make calls.');

export const writeEmail = email =>
  open(
    `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    'This device has no email app set up.',
  );

/** An address on one line, with a non-breaking space inside its postcode. */
export const oneLine = address =>
  address
    .replace(/,?\s*\n\s*/g, ', ')
    .replace(/\b([a-z]{1,2}\d[a-z\d]?) (\d[a-z]{2})\b/gi, '$1\u00a0$2');
