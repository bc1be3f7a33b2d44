// The way in: signing up, Business Setup, the sample and signing out.
import {newEmail, PASSWORD} from '../../server/testing/client.js';
import {fillIn} from './forms.js';

/** From the sign-in screen to Business Setup. Gives the new `{email, password}`. */
export const signUpOnScreen = async (phone, email = newEmail()) => {
  await phone.tap('New here? Sign up');
  await fillIn(phone, {Email: email, Password: PASSWORD});
  await phone.tap('Sign up');
  await phone.see('Set up your business');
  return {email, password: PASSWORD};
};

/** From Business Setup to Home. `fields` are by label, and add to the example's. */
export const setUpBusiness = async (phone, fields) => {
  await fillIn(phone, {
    'Business name': 'Example Tiling',
    'Contact lines': '07700 900100\noffice@example.com',
    'Business address': '1 Example Yard, Exampleton',
    'VAT number': 'GB000000000',
    'VAT rate': 20,
    ...fields,
  });
  await phone.tap('Save');
  await phone.see('Add your first customer');
};

export const openSample = async phone => {
  await phone.tap('Try the sample business');
  await phone.see('Sample business');
};

/** From any depth back to the tabs, and then to one of them. */
export const goToTab = async (phone, name) => {
  const tab = phone.page.getByRole('tab', {name, exact: true});
  const back = phone.control('Back');
  await tab.or(back).first().waitFor();
  while (!(await tab.isVisible())) {
    await back.last().tap();
    await tab.or(back).first().waitFor();
  }
  await tab.tap();
};

export const signOut = async phone => {
  await goToTab(phone, 'Settings');
  await phone.tap('Sign out');
  await phone.see('Sign in to your business');
};
