// Mailed links, passwords and invites.
import {
  newPasswordField,
  parseSignInLink,
  requiredEmail,
  requiredText,
} from '~core/records';

const email = {label: 'Email', kind: 'email', schema: requiredEmail};

export const mailLinkFields = {email};

export const pasteLinkFields = {
  token: {
    label: 'Link from the email',
    kind: 'url',
    parse: parseSignInLink,
    hint: 'Only needed if tapping the link does not open this app.',
  },
};

export const firstPasswordFields = {
  password: {
    label: 'New password',
    kind: 'password',
    schema: newPasswordField,
    input: {autoComplete: 'new-password'},
    hint: 'At least 8 characters.',
  },
};

export const changePasswordFields = {
  ...firstPasswordFields,
  currentPassword: {
    label: 'Current password',
    kind: 'password',
    input: {autoComplete: 'current-password'},
    hint: 'Leave this empty if you have just signed in by an emailed link.',
  },
};

export const inviteFields = {
  email: {
    ...email,
    label: 'Their email',
    hint: 'They sign up with this address.',
  },
};

export const joinFields = {
  code: {
    label: 'Invite code',
    schema: requiredText('Enter the code from your invite.'),
    input: {autoCapitalize: 'characters', autoCorrect: false},
    placeholder: 'ABCDE-23456',
  },
};
