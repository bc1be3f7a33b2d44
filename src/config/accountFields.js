import {parseServerAddress, passwordField} from '~core/records';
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

export const deletionFields = {
  confirmation: {
    label: 'Type DELETE to confirm',
    input: {autoCapitalize: 'characters', autoCorrect: false},
    parse: typed =>
      typed.trim().toUpperCase() === 'DELETE'
        ? {value: true}
        : {problem: 'Type the word DELETE here first.'},
  },
};
