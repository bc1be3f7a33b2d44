// Signing in and signing up share one form, so nothing is typed twice.
import {useState} from 'react';
import {useFields} from '~components/Common';
import {signInFields, signUpFields} from '~config/accountFields';
import {useAccount} from './useAccount';

export const useSignInForm = () => {
  const {signIn, signUp} = useAccount();
  const [isNew, setNew] = useState(false);
  const [failure, setFailure] = useState(null);
  const form = useFields(isNew ? signUpFields : signInFields);

  const through = enter =>
    form.submit(async credentials => {
      setFailure(null);
      const {problem, field} = await enter(credentials);
      if (problem && form.fields[field]) {
        form.refuse(field, problem);
      } else if (problem) {
        setFailure(problem);
      }
    });

  return {
    form,
    isNew,
    failure,
    submit: through(isNew ? signUp : signIn),
    createInstead: () => {
      setNew(true);
      return through(signUp)();
    },
    swap: () => {
      setNew(!isNew);
      setFailure(null);
      form.hookForm.clearErrors();
    },
  };
};
