import {parseServerAddress, passwordField} from '~core';
import {firstPasswordFields, mailLinkFields} from './accessFields';

const email = {...mailLinkFields.email, input: {autoComplete: 'email'}};

export const signInFields = {
  email,
  password: {
    label: 'Password',
    kind: 'password',
    schema: passwordField,
    input: {autoComplete: 'current-password'},
  },
};

export const signUpFields = {
  email,
  password: {...firstPasswordFields.password, label: 'Password'},
};

export const serverFields = {
  serverUrl: {
    label: 'Server address',
    kind: 'url',
    parse: parseServerAddress,
    placeholder: 'quotes.example.com',
    hint: 'Whoever runs the server for your business has it.',
  },
};
