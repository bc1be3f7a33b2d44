import {describeClash} from '~core/clashes';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {useClashPicking} from '~hooks/sync/useClashPicking';
import {ClashCard} from './ClashCard';

const OpenClash = ({open}) => (
  <ClashCard
    clash={open.clash}
    wording={describeClash(useRecordIndex(), open)}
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
