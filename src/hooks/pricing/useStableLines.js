// Each edit works every line out afresh. Keeping the old objects for
// lines that have not changed spares a long quote from being drawn again.
import isEqual from 'fast-deep-equal';
import {useMemo, useRef} from 'react';

export const useStableLines = entries => {
  const last = useRef([]);
  return useMemo(() => {
    const known = new Map(last.current.map(line => [line.id, line]));
    const steady = entries.map(({line}) =>
      isEqual(known.get(line.id), line) ? known.get(line.id) : line,
    );
    if (!isEqual(steady, last.current)) {
      last.current = steady;
    }
    return last.current;
  }, [entries]);
};
