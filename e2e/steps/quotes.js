// Sending a document and recording the answer to a quote, as a tiler or a customer does it.

export const quotePath = quoteId => `/?screen=QuoteEditor&quoteId=${quoteId}`;

/** The send sheet's own button, which names the number that the draft expects. */
export const SEND_IT = /^Send [A-Z]+-\d/;

/** From a draft quote or invoice, in two taps. Gives what `phone.shared` gives. */
export const sendDraft = async (phone, {contact = {}, message} = {}) => {
  await phone.tap('Send');
  for (const [label, value] of Object.entries(contact)) {
    await phone.fill(label, value);
  }
  if (message) {
    await phone.fill('Message', message);
  }
  const shared = await phone.shared(() => phone.tap(SEND_IT));
  await phone.gone(/^Send to /);
  return shared;
};

/** With no server in reach a browser prints instead. Gives the printed text. */
export const sendDraftOffline = async phone => {
  await phone.tap('Send');
  await phone.tap(SEND_IT);
  const text = await phone.printed();
  await phone.gone(/^Send to /);
  return text;
};

/** Give `extras`, by name, for a quote that offers any; `[]` takes none. */
export const markAccepted = async (phone, {extras} = {}) => {
  await phone.tap('Mark accepted');
  if (extras) {
    for (const name of extras) {
      await phone.page.getByRole('checkbox', {name}).tap();
    }
    await phone.tap('Save answer');
  }
  await phone.control('Mark accepted').waitFor({state: 'detached'});
};

export const markDeclined = async (phone, reason = '') => {
  await phone.tap('Mark declined');
  await phone.fill('Reason (optional)', reason);
  await phone.tap('Save answer');
  await phone.control('Mark declined').waitFor({state: 'detached'});
};

/** Draws a squiggle in the signature box with a finger. */
export const sign = async ({page, context}) => {
  const pad = page.getByRole('img', {name: 'Signature box'});
  await pad.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await pad.boundingBox();
  const screen = await context.newCDPSession(page);
  const touch = (type, touchPoints) =>
    screen.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let step = 0; step <= 16; step++) {
    await touch(step === 0 ? 'touchStart' : 'touchMove', [
      {
        x: x + width * (0.15 + step * 0.04),
        y: y + height * (0.5 + 0.25 * Math.sin(step)),
      },
    ]);
  }
  await touch('touchEnd', []);
};

/** The customer's own phone, with scripts off. */
export const openAsCustomer = (open, link, options) =>
  open({
    path: new URL(link).pathname,
    javaScriptEnabled: false,
    ...options,
  });

export const acceptOnline = async (customer, {name, extras = []}) => {
  for (const extra of extras) {
    await customer.page.getByRole('checkbox', {name: extra}).check();
  }
  await customer.fill('Your full name', name);
  await customer.tap('Accept quote');
  await customer.see('Accepted. Thank you.');
};
