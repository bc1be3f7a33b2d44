// One zone's choices as they are made, priced live against the job's draft quote.
import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import pickBy from 'lodash/pickBy';
import {useRef, useState} from 'react';
import {
  useFields,
  useFieldValues,
  useHasOpened,
  useLeaveGuard,
} from '~components/Common';
import {
  choicesOfValues,
  takeOffFields,
  valuesOfChoices,
} from '~config/takeOffFields';
import {isFeatureZone} from '~core/geometry';
import {
  basisIn,
  choicesAfter,
  choicesAsListed,
  choicesAt,
  choicesOf,
  isZoneOn,
  NO_CHOICES,
  priceZone,
  reapplied,
  reusableChoicesOf,
  spareTilesIn,
  typedLinesDropped,
  zoneTakenOff,
} from '~core/pricing';
import {quoteEdits, quoteToPriceIn} from '~core/quotes';
import {jobRecordsIn} from '~core/records';
import {useDeviceState} from '~hooks/device/useDeviceState';
import {usePreferences} from '~hooks/device/usePreferences';
import {useSavedTyping} from '~hooks/forms/useSavedTyping';
import {useEdits} from '~hooks/records/useEdits';
import {useRecordIndex} from '~hooks/records/useRecordIndex';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';

// Feature zones remember their own choices, so that a strip's mosaic is not suggested for
// the next room's walls.
const useLastChoices = zone => {
  const plain = useDeviceState(`choices for a ${zone.surface}`, NO_CHOICES);
  const feature = useDeviceState(`choices for a ${zone.surface} zone`);
  const [last, remember] = isFeatureZone(zone) ? feature : plain;
  return {last: last ?? plain[0], isFirstFeature: !last, remember};
};

export const useTakeOff = ({zone, jobId, quoteId}) => {
  const navigation = useNavigation();
  const recordIndex = useRecordIndex();
  const {change, commit} = useEdits();
  const {lengthUnit} = usePreferences();
  const {last: lastChoices, isFirstFeature, remember} = useLastChoices(zone);
  const place = {areaId: zone.areaId, zoneId: zone.id};
  const [newQuoteId] = useState(newId);
  const jobRecords = jobRecordsIn(recordIndex, jobId);
  const quote = quoteToPriceIn(
    recordIndex,
    {jobId, quoteId, lengthUnit},
    newQuoteId,
  );
  const basis = basisIn(recordIndex, jobId);
  const saved = choicesAt(jobRecords, quote, place);
  const [start] = useState(() =>
    saved
      ? {
          choices: choicesAsListed(saved, basis.products),
          gone: [],
          isSaved: true,
        }
      : choicesAfter(recordIndex, lastChoices, {jobId, isFirstFeature}),
  );
  const [isCarried, setCarried] = useState(
    !saved && !isEqual(choicesOf(start.choices), NO_CHOICES),
  );

  const form = useFields(takeOffFields, {
    live: true,
    values: valuesOfChoices(start.choices),
  });
  useLeaveGuard(form);
  const {oldestBase: base} = useSavedTyping(form, zone.key, quote);
  const {values, typed, isValid} = useFieldValues(form);

  // Fields not touched here keep the quote's current values, which another phone may have changed.
  const fieldsOf = read => {
    const onQuote = start.isSaved ? start.choices : NO_CHOICES;
    const opened = choicesOfValues(valuesOfChoices(onQuote), onQuote);
    const chosen = choicesOfValues(read, start.choices);
    return {
      ...(saved ? choicesAsListed(saved, basis.products) : chosen),
      ...pickBy(chosen, (value, name) => !isEqual(value, opened[name])),
      ...place,
    };
  };
  const price = fields => ({fields, ...priceZone(basis, quote, fields)});
  const priced = isValid ? price(fieldsOf(values)) : null;
  const openQuote = () => navigation.popTo('QuoteEditor', {quoteId: quote.id});

  // Keep the last valid result, so that the drawing and its warning do not vanish while a
  // figure is half typed.
  const last = useRef(null);
  last.current = priced ?? last.current;
  const lastPriced = last.current;

  // Counting spare tiles is slow, so it waits until after the first frame.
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
      if (await commit(quoteEdits(quote, changes, base))) {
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
      const {choices, gone} = reapplied(recordIndex, combination);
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
      } else if (await commit(quoteEdits(quote, chosen.changes, base))) {
        remember({...reusableChoicesOf(fields), jobId});
        openQuote();
      }
    }),
  };
};
