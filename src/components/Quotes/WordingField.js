// A draft's scope or exclusions. What another phone writes while this is typed in is kept.
import {LiveField} from '~components/Common';
import {quoteFields} from '~config/quoteFields';
import {useGuardedSave} from '~hooks/useEdits';

export const WordingField = ({quote, name, onProblem}) => {
  const {save, reopen} = useGuardedSave('quote', quote.id);
  const field = quoteFields[name];
  return (
    <LiveField
      field={field}
      value={quote[name]}
      {...(quote.joined?.[name] && {
        hint: 'Two phones wrote here at once, so both texts are kept. Read it through.',
      })}
      onFocus={reopen}
      onValue={text => save({[name]: text})}
      onProblem={problem => onProblem(field.label, problem)}
    />
  );
};
