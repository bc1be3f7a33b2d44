// The calculators' form, its answer, and where the answer can go.
import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import pick from 'lodash/pick';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useFields, useFieldValues} from '~components/Common';
import {calculatorFields, figureNamesOf} from '~config/calculatorFields';
import {rectanglePoints} from '~core/geometry';
import {
  addedLine,
  basisIn,
  calculatorLine,
  draftEdits,
  entriesOf,
  jobZonesOf,
} from '~core/pricing';
import {quoteEdits, quoteToPriceIn} from '~core/quotes';
import {recordIn} from '~core/records';
import {CALCULATORS, MATERIAL_KINDS, measureOf, perPack} from '~core/tiling';
import {usePreferences} from '~hooks/device/usePreferences';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness, useJobRecords} from '~hooks/records/useRecordIndex';
import {newId} from '~utils/newId';
import {notify} from '~utils/notify';
import {useCalculatorMemory} from './useCalculatorMemory';
import {useProductsById} from './useProducts';

// These are kept separately for each tab, since grout and adhesive come in different bags.
const BAG_FIELDS = ['bagKg', 'bagPrice'];

export const useCalculator = ({jobId: givenJobId, quoteId, invoiceId}) => {
  const navigation = useNavigation();
  const edits = useEdits();
  const {currency} = useBusiness();
  const {lengthUnit} = usePreferences();
  const [jobId, setJobId] = useState(givenJobId);
  const [earlier, remember] = useCalculatorMemory(givenJobId);
  const [zoneKey, setZoneKey] = useState(earlier.zoneKey);
  const [tabs, setTabs] = useState(earlier.tabs);
  const jobRecords = useJobRecords(jobId);
  const isForArea = Boolean(givenJobId) && !quoteId && !invoiceId;

  const form = useFields(
    calculatorFields({currency, lengthUnit, savesArea: Boolean(jobRecords)}),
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

  const answer = isValid ? spec.answer(figures) : null;
  const product = useProductsById().get(tabs[calculator]?.productId) ?? null;
  const setTab = fields =>
    setTabs({...tabs, [calculator]: {...tabs[calculator], ...fields}});

  const retype = texts =>
    Object.entries(texts).forEach(
      ([name, text]) => form.fields[name] && form.hookForm.setValue(name, text),
    );
  // The Area tab's last result that was copied to the other tabs. Each result is copied only once.
  const carried = useRef(earlier.carried);

  const switchTo = next => {
    const {bagKg} = MATERIAL_KINDS[CALCULATORS[next].kind]?.sizes ?? {};
    if (calculator === 'rectangle' && answer) {
      const isWall = values.surface === 'wall';
      const edgeM = isWall ? figures.lengthM : answer.perimeterM;
      const measures = {areaM2: answer.areaM2, edgeM};
      if (!isEqual(measures, carried.current)) {
        carried.current = measures;
        form.fill(measures);
      }
    }
    setTab({bag: pick(typed, BAG_FIELDS)});
    form.hookForm.clearErrors();
    form.fill({calculator: next, ...(bagKg && {bagKg, bagPrice: null})});
    retype(tabs[next]?.bag ?? {});
  };

  const restore = useEffectEvent(() =>
    retype({...earlier.typed, ...(isForArea && {calculator: 'rectangle'})}),
  );
  useLayoutEffect(() => restore(), []);
  useEffect(() => {
    remember(
      {jobId, zoneKey, typed, tabs, carried: carried.current},
      {isQuiet: true},
    );
  }, [remember, jobId, zoneKey, typed, tabs]);

  const zones = jobRecords ? jobZonesOf(jobRecords) : [];
  const picked = zones.find(({key}) => key === zoneKey);
  // Typing over the figure that came from an area unlinks that area.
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
    setJobId(toJobId);
    const line = {
      id: newId(),
      ...calculatorLine(calculator, figures, {zone, product}),
    };
    const addedTo = (recordIndex, draft) =>
      addedLine(entriesOf(basisIn(recordIndex, draft.jobId), draft), line);
    if (invoiceId) {
      return (
        (await edits.commit(recordIndex =>
          draftEdits(
            'invoice',
            invoiceId,
            addedTo(recordIndex, recordIn(recordIndex, 'invoice', invoiceId)),
          ),
        )) && navigation.goBack()
      );
    }
    let quote;
    const isAdded = await edits.commit(recordIndex => {
      quote = quoteToPriceIn(
        recordIndex,
        {jobId: toJobId, quoteId, lengthUnit},
        newId(),
      );
      return quoteEdits(quote, addedTo(recordIndex, quote));
    });
    return isAdded && navigation.popTo('QuoteEditor', {quoteId: quote.id});
  };

  return {
    form,
    currency,
    calculator,
    spec,
    figures,
    answer,
    jobRecords,
    zones,
    zone,
    product,
    isForArea,
    setJobId,
    addTo,

    switchTo: next => next !== calculator && switchTo(next),
    pickZone: key => {
      setZoneKey(key);
      form.fill(measuresOf(zones.find(each => each.key === key)));
    },
    pickProduct: next => {
      setTab({productId: next?.id});
      if (next) {
        const {name, ...sizes} = next;
        form.fill({...sizes, [spec.priceField]: perPack(next, next.unitPrice)});
      }
    },
    saveArea: form.submit(async ({name, surface, lengthM, widthM}) => {
      const points = rectanglePoints(lengthM, widthM);
      const named = name || (surface === 'wall' ? 'Wall' : 'Floor');
      const area = {name: named, surface, points};
      const isSame = other => isEqual(pick(other, Object.keys(area)), area);
      if (jobRecords.areas.some(isSame)) {
        notify(
          `${named} is already saved. Name it differently to add another.`,
        );
      } else if (await edits.add('area', {jobId, ...area})) {
        notify(`${named} saved to ${jobRecords.job.title}`, {tone: 'success'});
        if (givenJobId) {
          navigation.goBack();
        }
      }
    }),
  };
};
