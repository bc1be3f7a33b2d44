// One zone's choices as they are made, priced live against the job's draft quote.
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {
  useFieldValues,
  useFields,
  useHasOpened,
  useLeaveGuard,
} from '~components/Common';
import {
  choicesOfValues,
  takeOffFields,
  valuesOfChoices,
} from '~config/takeOffFields';
import {
  NO_CHOICES,
  choicesAfter,
  editsAddingTo,
  jobFileIn,
  priceTakeOff,
  quoteToPriceIn,
  reapplied,
  reusableChoicesOf,
  spareTilesIn,
  takeOffAt,
} from '~core';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useBooks} from './useBooks';
import {useEdits} from './useEdits';
import {useKept} from './useKept';
import {useKeptTyping} from './useKeptTyping';
import {usePreferences} from './usePreferences';

export const useTakeOff = ({zone, jobId, quoteId}) => {
  const navigation = useNavigation();
  const books = useBooks();
  const {commit} = useEdits();
  const {lengthUnit} = usePreferences();
  const [lastChoices, remember] = useKept(
    `choices for a ${zone.surface}`,
    NO_CHOICES,
  );
  const place = {jobId, areaId: zone.areaId, zoneId: zone.id};
  const [start] = useState(() => {
    const saved = takeOffAt(jobFileIn(books, jobId), place);
    return {
      id: saved?.id ?? newId(),
      newQuoteId: newId(),
      values: valuesOfChoices(saved ?? choicesAfter(books, lastChoices, jobId)),
    };
  });

  const form = useFields(takeOffFields, {
    live: true,
    values: start.values,
  });
  useLeaveGuard(form);
  useKeptTyping(form, zone.key);
  const {values, typed, isValid} = useFieldValues(form);

  const fieldsOf = read => ({
    ...place,
    ...choicesOfValues(read),
    spareBoxes: read.spareBoxes ?? 0,
  });
  const priceIn = (latest, fields) => {
    const quote = quoteToPriceIn(
      latest,
      {jobId, quoteId, lengthUnit},
      start.newQuoteId,
    );
    const file = jobFileIn(latest, jobId);
    const takeOff = {id: start.id, ...fields};
    return {quote, takeOff, ...priceTakeOff({file, quote, takeOff, newId})};
  };
  const priced = isValid ? priceIn(books, fieldsOf(values)) : null;

  // The drawing and its warning hold still while a figure is half typed.
  const last = useRef(null);
  last.current = priced ?? last.current;
  const lastPriced = last.current;

  // Counting the spare lays out every tile, which is no reason to open late.
  const rowsToCount = useHasOpened() && lastPriced?.rows;

  return {
    form,
    typed,
    priced,
    lastPriced,
    spare: rowsToCount ? spareTilesIn(rowsToCount) : null,
    isQuoted: Boolean(
      lastPriced?.quote.lines.some(line =>
        line.source?.takeOffIds.includes(start.id),
      ),
    ),

    apply: combination => {
      const {choices, gone} = reapplied(books, combination);
      form.fill(valuesOfChoices(choices));
      if (gone.length > 0) {
        notify(`No longer in Materials & Rates: ${gone.join(', ')}.`, {
          tone: 'warning',
        });
      }
    },

    save: form.submit(async read => {
      const fields = fieldsOf(read);
      const {quote, patches, problem} = priceIn(books, fields);
      if (problem) {
        notify(problem, {tone: 'warning'});
      } else if (
        await commit([
          {type: 'takeOff', recordId: start.id, fields},
          ...editsAddingTo(quote, patches),
        ])
      ) {
        remember({...reusableChoicesOf(fields), jobId});
        navigation.popTo('QuoteEditor', {quoteId: quote.id});
      }
    }),
  };
};
