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
  droppedTakeOff,
  editsAddingTo,
  isFeatureZone,
  isFromTakeOff,
  jobFileIn,
  priceTakeOff,
  pricingEdits,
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

// A feature strip's mosaic is no start for the next room's walls.
const useLastChoices = zone => {
  const plain = useKept(`choices for a ${zone.surface}`, NO_CHOICES);
  const feature = useKept(`choices for a ${zone.surface} zone`, plain[0]);
  return isFeatureZone(zone) ? feature : plain;
};

export const useTakeOff = ({zone, jobId, quoteId}) => {
  const navigation = useNavigation();
  const books = useBooks();
  const {change, commit} = useEdits();
  const {lengthUnit} = usePreferences();
  const [lastChoices, remember] = useLastChoices(zone);
  const place = {jobId, areaId: zone.areaId, zoneId: zone.id};
  const [newQuoteId] = useState(newId);
  const file = jobFileIn(books, jobId);
  const quote = quoteToPriceIn(books, {jobId, quoteId, lengthUnit}, newQuoteId);
  const saved = takeOffAt(file, quote.lines, place);
  const [start] = useState(() =>
    valuesOfChoices(saved ?? choicesAfter(books, lastChoices, jobId)),
  );

  const form = useFields(takeOffFields, {live: true, values: start});
  useLeaveGuard(form);
  useKeptTyping(form, zone.key);
  const {values, typed, isValid} = useFieldValues(form);

  const fieldsOf = read => ({
    ...place,
    ...choicesOfValues(read),
    spareBoxes: read.spareBoxes ?? 0,
  });
  const price = fields => priceTakeOff({file, quote, fields});
  const priced = isValid ? price(fieldsOf(values)) : null;
  const openQuote = () => navigation.popTo('QuoteEditor', {quoteId: quote.id});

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
    revises: quote.revises,
    isQuoted: quote.lines.some(line => isFromTakeOff(line, saved?.id)),

    drop: async () => {
      const {patches, undo} = droppedTakeOff(file, quote.lines, saved);
      if (await commit(editsAddingTo(quote, patches))) {
        notify(`${zone.label} is off the quote.`, {
          action: {
            label: 'Undo',
            onPress: () => change('quote', quote.id, {lines: undo}),
          },
        });
        form.leave(openQuote);
      }
    },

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
      const chosen = price(fields);
      if (chosen.problem) {
        notify(chosen.problem, {tone: 'warning'});
      } else if (await commit(pricingEdits(quote, chosen))) {
        remember({...reusableChoicesOf(fields), jobId});
        openQuote();
      }
    }),
  };
};
