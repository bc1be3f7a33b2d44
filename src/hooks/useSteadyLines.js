// A sync hands back the whole draft as new objects. Keeping the old ones for
// lines that have not changed spares a long quote from being drawn again.
import isEqual from 'fast-deep-equal';
import {useMemo, useRef} from 'react';

export const useSteadyLines = lines => {
  const last = useRef(lines);
  return useMemo(() => {
    const known = new Map(last.current.map(line => [line.id, line]));
    const steady = lines.map(line =>
      isEqual(known.get(line.id), line) ? known.get(line.id) : line,
    );
    if (!isEqual(steady, last.current)) {
      last.current = steady;
    }
    return last.current;
  }, [lines]);
};
