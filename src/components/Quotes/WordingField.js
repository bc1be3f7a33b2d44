// A draft's scope or exclusions. What another phone writes while this is typed in is kept.
import {TextField} from '~components/Common';
import {quoteFields} from '~config/quoteFields';
import {problemWithText, useLiveText} from '~hooks/forms/useLiveText';

const WordingEditor = ({quote, name, onProblem}) => {
  const {label, placeholder} = quoteFields[name];
  const live = useLiveText('quote', quote, name);
  return (
    <TextField
      multiline
      {...{label, placeholder}}
      {...live}
      onChange={text => {
        onProblem(label, problemWithText('quote', name, text));
        live.onChange(text);
      }}
    />
  );
};

export const WordingField = props => (
  <WordingEditor key={props.quote.id} {...props} />
);
