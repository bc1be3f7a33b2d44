import {RECORD_TYPES} from '~core/records';
import {customerFields} from './customerFields';

const rules = RECORD_TYPES.job.fields;

/** The `customerId` value for a customer who is being added along with the job. */
export const NEW_CUSTOMER = 'new';

const when = ({customerId}) => customerId === NEW_CUSTOMER;

export const jobFields = {
  customerId: {
    label: 'Customer',
    kind: 'picked',
    missing: 'Choose a customer, or add a new one.',
  },
  name: {...customerFields.name, label: 'Customer’s name', when},
  phone: {...customerFields.phone, when},
  email: {...customerFields.email, when},
  title: {
    label: 'Job title',
    schema: rules.title,
    placeholder: 'Type one, or tap one below',
  },
  siteAddress: {
    ...customerFields.address,
    label: 'Site address',
    schema: rules.siteAddress,
  },
  // What was accepted from "Use my location", which becomes the job's position.
  fix: {kind: 'picked', optional: true},
  jobType: {
    label: 'Type of job (optional)',
    schema: rules.jobType,
    placeholder: 'Bathroom',
  },
  town: {
    label: 'Town (optional)',
    kind: 'name',
    schema: rules.town,
    hint: 'A showcase caption uses these two, and never the customer or the street.',
  },
  vatRate: {
    label: 'VAT rate for this job',
    kind: 'amount',
    schema: rules.vatRate,
    suffix: '%',
    optional: true,
    hint: 'Leave it empty for your usual rate.',
  },
};
