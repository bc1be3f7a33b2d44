// Pricing as a tiler does it. Each step starts on the screen that it names.
import {fillIn} from './forms.js';

const startingWith = words =>
  new RegExp(`^${words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** Opens the list under `label` and takes the option that starts with `name`. */
export const chooseFrom = async (phone, label, name) => {
  await phone.tap(startingWith(`${label}: `));
  await phone.page
    .getByRole('radiogroup', {name: label, exact: true})
    .getByRole('radio', {name: startingWith(name)})
    .tap();
};

const submitSheet = async (phone, button) => {
  await phone.tap(button);
  await phone.control(button).waitFor({state: 'detached'});
};

/** On Materials & Rates. `kind` and `unit` are as the chips have them: 'Tile', 'm²'. */
export const addMaterial = async (
  phone,
  {name, kind, unit, price, figures = {}},
) => {
  await phone.tap(/^Materials, /);
  await phone.tap('Add material');
  await phone.fill('Name', name);
  for (const chip of [kind, unit].filter(Boolean)) {
    await phone.tap(chip);
  }
  await fillIn(phone, {Price: price, ...figures});
  await submitSheet(phone, 'Save material');
};

/** On Materials & Rates. */
export const addRate = async (
  phone,
  {name, basis = 'Per m²', price, figures = {}},
) => {
  await phone.tap(/^Labour rates, /);
  await phone.tap('Add rate');
  await phone.tap(basis);
  await fillIn(phone, {Name: name, Price: price, ...figures});
  await submitSheet(phone, 'Save rate');
};

/** On Price this area. `choose` is `{Tile: name, Labour: name}`, and `preparation` a list of names. */
export const chooseTakeOff = async (
  phone,
  {choose = {}, pattern, figures = {}, preparation = []},
) => {
  for (const [label, name] of Object.entries(choose)) {
    await chooseFrom(phone, label, name);
  }
  if (pattern) {
    await phone.tap(pattern);
  }
  await fillIn(phone, figures);
  for (const name of preparation) {
    await phone.tap('Add preparation');
    await chooseFrom(phone, 'Work or material', name);
    await submitSheet(phone, 'Add');
  }
};

/** On Price this area; ends on the quote. */
export const priceArea = async (phone, choices) => {
  await chooseTakeOff(phone, choices);
  await submitSheet(phone, /^(Add to|Update) quote$/);
};

/** On a draft quote or invoice, as are the steps below. */
export const addSavedLine = async (phone, name, qty = 1) => {
  await phone.tap('Saved item');
  await chooseFrom(phone, 'Material or rate', name);
  await phone.fill('Quantity', qty);
  await submitSheet(phone, 'Add line');
};

export const addAreaLine = async (phone, {area, rate}) => {
  await phone.tap('Area × rate');
  if (area) {
    await chooseFrom(phone, 'Area', area);
  }
  await chooseFrom(phone, 'Rate per m²', rate);
  await submitSheet(phone, 'Add line');
};

/** `taps` are the sheet's other controls, such as 'Labour' or 'Optional extra'. */
export const addFreeLine = async (
  phone,
  {description, qty = 1, price, figures = {}, taps = []},
) => {
  await phone.tap('Free text');
  await fillIn(phone, {
    Description: description,
    Quantity: qty,
    'Unit price': price,
    ...figures,
  });
  for (const name of taps) {
    await phone.tap(name);
  }
  await submitSheet(phone, 'Add line');
};

export const openLine = (phone, description) =>
  phone.tap(startingWith(`${description}, `));

export const editLine = async (phone, description, figures) => {
  await openLine(phone, description);
  await fillIn(phone, figures);
  await submitSheet(phone, 'Save line');
};

/** Waits for a line that reads so, such as "Grout, 1 bag × £14.00, £14.00". */
export const seeLine = (phone, words) =>
  phone.page
    .getByLabel(startingWith(words))
    .filter({visible: true})
    .last()
    .waitFor();

/** Waits for a row of sums, such as "Total £330.00". */
export const seeSum = (phone, words) =>
  phone.page.getByRole('group', {name: words, exact: true}).last().waitFor();
