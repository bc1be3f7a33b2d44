import {describeClash} from '~core';
import {useBooks} from '~hooks/useBooks';
import {useClashPicking} from '~hooks/useClashPicking';
import {ClashCard} from './ClashCard';

const OpenClash = ({open}) => (
  <ClashCard
    clash={open.clash}
    wording={describeClash(useBooks(), open)}
    {...useClashPicking(open)}
  />
);

/** `clashes` are `{type, record, clash}`. With none, as is usual, it draws nothing. */
export const ClashCards = ({clashes}) =>
  clashes.map(open => (
    <OpenClash
      key={`${open.type} ${open.record.id} ${open.clash.id}`}
      open={open}
    />
  ));
