// Customers and jobs. Each step starts on a screen that has its "New" button.
import {fillIn} from './forms.js';

/** Ends on the customer's own screen. */
export const addCustomer = async (phone, customer) => {
  await phone.tap(/^(New customer|Add your first customer)$/);
  await fillIn(phone, {
    Name: customer.name,
    Phone: customer.phone,
    Email: customer.email,
    Address: customer.address,
  });
  await phone.tap('Save customer');
  await phone.see('Ongoing jobs');
};

/**
 * Ends on Job Detail. `customer` is the name of a recent one, or a new one's
 * `{name, phone, email}`; leave it out when starting from a customer's screen.
 */
export const addJob = async (phone, {customer, title, siteAddress}) => {
  await phone.tap('New job');
  await phone.field('Job title').waitFor();
  if (typeof customer === 'string') {
    await phone.page.getByRole('button', {name: customer}).last().tap();
  } else if (customer) {
    // A business's first job opens with the new customer's fields showing.
    if (await phone.field('Find a customer').isVisible()) {
      await phone.tap('New customer');
    }
    await fillIn(phone, {
      'Customer’s name': customer.name,
      Phone: customer.phone,
      Email: customer.email,
    });
  }
  await fillIn(phone, {'Job title': title, 'Site address': siteAddress});
  await phone.tap('Create job');
  await phone.control('Job options').waitFor();
};

/** On Job Detail, picks from the menu: "Mark lost", "Edit job" and so on. */
export const chooseJobOption = async (phone, name) => {
  await phone.tap('Job options');
  await phone.page.getByRole('dialog').getByRole('button', {name}).tap();
};
