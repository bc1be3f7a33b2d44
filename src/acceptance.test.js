import {checks} from '../e2e/acceptance';
import {underJest} from './testing/acceptance';

test.each(checks.map(({title, run}) => [title, run]))('%s', (_, run) =>
  run(underJest),
);
