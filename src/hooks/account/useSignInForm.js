// Signing in and signing up share one form, so nothing is typed twice.
import {useState} from 'react';
import {useConfirm, useFields} from '~components/Common';
import {signInFields, signUpFields} from '~config/accountFields';
import {useAccount} from './useAccount';

/**
 * `failure` is `{problem, isNoMatch}`. `isNoMatch` means that the server rejected
 * the email and password.
 */
export const useSignInForm = () => {
  const {signIn, signUp} = useAccount();
  const confirm = useConfirm();
  const [isNew, setNew] = useState(false);
  const [failure, setFailure] = useState(null);
  const form = useFields(isNew ? signUpFields : signInFields);

  const attempt = async (enter, credentials) => {
    setFailure(null);
    const {problem, field, status} = await enter(credentials);
    if (problem && form.fields[field]) {
      form.refuse(field, problem);
    } else if (problem) {
      setFailure({problem, isNoMatch: status === 401});
    }
    return field;
  };

  // A failed sign-in often means a mistyped address, so confirm it before creating a
  // second, empty account.
  const createInstead = form.submit(async credentials => {
    const isMeant = await confirm({
      title: 'Is this your address?',
      message: `${credentials.email}\n\nThis makes a new, empty account. If you already have one, check the spelling.`,
      confirmLabel: 'Create account',
      cancelLabel: 'Change the address',
    });
    // If the password is too short, switch to the sign-up form to correct it.
    if (isMeant && (await attempt(signUp, credentials)) === 'password') {
      setNew(true);
    }
  });

  return {
    form,
    isNew,
    failure,
    submit: form.submit(credentials =>
      attempt(isNew ? signUp : signIn, credentials),
    ),
    createInstead,
    swap: () => {
      setNew(!isNew);
      setFailure(null);
      form.hookForm.clearErrors();
    },
  };
};
