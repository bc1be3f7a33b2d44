// One zone's choices as they are made, priced live against the job's draft quote.
import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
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
  basisIn,
  choicesAfter,
  choicesAsListed,
  choicesAt,
  choicesOf,
  isFeatureZone,
  isZoneOn,
  jobFileIn,
  priceZone,
  quoteEdits,
  quoteToPriceIn,
  reapplied,
  reusableChoicesOf,
  spareTilesIn,
  typedLinesDropped,
  zoneTakenOff,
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
  const feature = useKept(`choices for a ${zone.surface} zone`);
  const [last, remember] = isFeatureZone(zone) ? feature : plain;
  return {last: last ?? plain[0], isFirstFeature: !last, remember};
};

export const useTakeOff = ({zone, jobId, quoteId}) => {
  const navigation = useNavigation();
  const books = useBooks();
  const {change, commit} = useEdits();
  const {lengthUnit} = usePreferences();
  const {last: lastChoices, isFirstFeature, remember} = useLastChoices(zone);
  const place = {areaId: zone.areaId, zoneId: zone.id};
  const [newQuoteId] = useState(newId);
  const file = jobFileIn(books, jobId);
  const quote = quoteToPriceIn(books, {jobId, quoteId, lengthUnit}, newQuoteId);
  const basis = basisIn(books, jobId);
  const saved = choicesAt(file, quote, place);
  const [start] = useState(() =>
    saved
      ? {choices: choicesAsListed(saved, basis.products), gone: []}
      : choicesAfter(books, lastChoices, {jobId, isFirstFeature}),
  );
  const [isCarried, setCarried] = useState(
    !saved && !isEqual(choicesOf(start.choices), NO_CHOICES),
  );

  const form = useFields(takeOffFields, {
    live: true,
    values: valuesOfChoices(start.choices),
  });
  useLeaveGuard(form);
  useKeptTyping(form, zone.key);
  const {values, typed, isValid} = useFieldValues(form);

  // What was not touched here stays as it is on the quote, which another phone may have changed.
  const fieldsOf = read => {
    const opened = choicesOfValues(
      valuesOfChoices(start.choices),
      start.choices,
    );
    const chosen = Object.entries(choicesOfValues(read, start.choices));
    const touched = chosen.filter(
      ([name, value]) => !saved || !isEqual(value, opened[name]),
    );
    return {
      ...(saved && choicesAsListed(saved, basis.products)),
      ...Object.fromEntries(touched),
      ...place,
    };
  };
  const price = fields => ({fields, ...priceZone(basis, quote, fields)});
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
    isQuoted: isZoneOn(quote, place),
    typedOver: lastPriced?.rows
      ? typedLinesDropped(basis, quote, lastPriced)
      : [],
    isCarried,
    gone: start.gone,

    startBlank: () => {
      form.reset(valuesOfChoices(NO_CHOICES));
      setCarried(false);
    },

    drop: async () => {
      const {changes, undo} = zoneTakenOff(basis, quote, place);
      if (await commit(quoteEdits(quote, changes))) {
        notify(`${zone.label} is off the quote.`, {
          action: {
            label: 'Undo',
            onPress: () => change('quote', quote.id, undo),
          },
        });
        form.leave(openQuote);
      }
    },

    apply: combination => {
      const {choices, gone} = reapplied(books, combination);
      form.fill(valuesOfChoices(choices));
      setCarried(false);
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
      } else if (await commit(quoteEdits(quote, chosen.changes))) {
        remember({...reusableChoicesOf(fields), jobId});
        openQuote();
      }
    }),
  };
};
