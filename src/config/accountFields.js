import {
  newPasswordField,
  parseServerAddress,
  passwordField,
  requiredEmail,
} from '~core';

const email = {
  label: 'Email',
  kind: 'email',
  schema: requiredEmail,
  input: {autoComplete: 'email'},
};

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
  password: {
    label: 'Password',
    kind: 'password',
    schema: newPasswordField,
    input: {autoComplete: 'new-password'},
    hint: 'At least 8 characters.',
  },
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
