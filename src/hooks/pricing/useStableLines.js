// Every edit derives all the lines again. Reusing the old objects for unchanged lines
// avoids re-rendering a long quote.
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
