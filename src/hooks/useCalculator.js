// The calculators' form, its answer, and where the answer can go.
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useFieldValues, useFields} from '~components/Common';
import {calculatorFields, figureNamesOf} from '~config/calculatorFields';
import {
  CALCULATORS,
  MATERIAL_KINDS,
  addedLine,
  basisIn,
  calculatorLine,
  draftEdits,
  entriesOf,
  jobZonesOf,
  measureOf,
  perPack,
  quoteEdits,
  quoteToPriceIn,
  recordIn,
  rectanglePoints,
} from '~core';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useBusiness, useJobFile} from './useBooks';
import {useEdits} from './useEdits';
import {usePreferences} from './usePreferences';

export const useCalculator = ({jobId: givenJobId, quoteId, invoiceId}) => {
  const navigation = useNavigation();
  const edits = useEdits();
  const {currency} = useBusiness();
  const {lengthUnit} = usePreferences();
  const [jobId, setJobId] = useState(givenJobId);
  const [zoneKey, setZoneKey] = useState(null);
  const [product, setProduct] = useState(null);
  const file = useJobFile(jobId);
  const isForArea = Boolean(givenJobId) && !quoteId && !invoiceId;

  const form = useFields(
    calculatorFields({currency, lengthUnit, savesArea: Boolean(file)}),
    {
      live: true,
      values: {calculator: isForArea ? 'rectangle' : 'tiles'},
    },
  );
  const {values, typed, isValid} = useFieldValues(form);
  const {calculator} = typed;
  const spec = CALCULATORS[calculator];
  const figures = Object.fromEntries(
    figureNamesOf(calculator).map(name => [name, values[name]]),
  );

  const zones = file ? jobZonesOf(file) : [];
  const picked = zones.find(({key}) => key === zoneKey);
  // Typing over an area's figure lets go of the area.
  const zone =
    picked &&
    spec.measure &&
    measureOf(picked, spec.measure) === values[spec.measure]
      ? picked
      : null;
  const measuresOf = from => ({
    areaM2: measureOf(from, 'areaM2'),
    edgeM: measureOf(from, 'edgeM'),
  });

  const addTo = async toJobId => {
    const line = {
      id: newId(),
      ...calculatorLine(calculator, figures, {zone, product}),
    };
    const addedTo = (books, draft) =>
      addedLine(entriesOf(basisIn(books, draft.jobId), draft), line);
    if (invoiceId) {
      return (
        (await edits.commit(books =>
          draftEdits(
            'invoice',
            invoiceId,
            addedTo(books, recordIn(books, 'invoice', invoiceId)),
          ),
        )) && navigation.goBack()
      );
    }
    let quote;
    const isAdded = await edits.commit(books => {
      quote = quoteToPriceIn(
        books,
        {jobId: toJobId, quoteId, lengthUnit},
        newId(),
      );
      return quoteEdits(quote, addedTo(books, quote));
    });
    return isAdded && navigation.popTo('QuoteEditor', {quoteId: quote.id});
  };

  return {
    form,
    currency,
    calculator,
    spec,
    figures,
    answer: isValid ? spec.answer(figures) : null,
    file,
    zones,
    zone,
    product,
    isForArea,
    setJobId,
    addTo,

    // A bag of grout is not the size or price of a bag of adhesive.
    switchTo: next => {
      if (next !== calculator) {
        const {bagKg} = MATERIAL_KINDS[CALCULATORS[next].kind]?.sizes ?? {};
        setProduct(null);
        form.hookForm.clearErrors();
        form.fill({calculator: next, ...(bagKg && {bagKg, bagPrice: null})});
      }
    },
    pickZone: key => {
      setZoneKey(key);
      form.fill(measuresOf(zones.find(each => each.key === key)));
    },
    pickProduct: next => {
      setProduct(next);
      if (next) {
        const {name, ...sizes} = next;
        form.fill({...sizes, [spec.priceField]: perPack(next, next.unitPrice)});
      }
    },
    saveArea: form.submit(async ({name, surface, lengthM, widthM}) => {
      const points = rectanglePoints(lengthM, widthM);
      const named = name || (surface === 'wall' ? 'Wall' : 'Floor');
      if (await edits.add('area', {jobId, name: named, surface, points})) {
        notify(`${named} saved to ${file.job.title}`, {tone: 'success'});
        if (givenJobId) {
          navigation.goBack();
        }
      }
    }),
  };
};
