import {useEffect, useReducer} from 'react';
import {businessIn, dayAt} from '~core';
import {useBooks} from './useBooks';

const zoneIn = books => businessIn(books)?.timeZone ?? 'UTC';

export const todayIn = books => dayAt(Date.now(), zoneIn(books));

/** The business's calendar day. A screen left open follows it past midnight. */
export const useToday = () => {
  const timeZone = useBooks(zoneIn);
  const today = dayAt(Date.now(), timeZone);
  const [, renderAgain] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const check = () => dayAt(Date.now(), timeZone) !== today && renderAgain();
    const timer = setInterval(check, 30000);
    return () => clearInterval(timer);
  }, [timeZone, today]);
  return today;
};
