// The owner's branding, and an example quote that follows it as it is changed.
import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {brandingFields} from '~config/brandingFields';
import {readFields} from '~config/fieldKinds';
import {specimenQuote, SUGGESTED_WORDING} from '~core/documents';
import {useRecordForm} from '~hooks/forms/useRecordForm';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {useToday} from '~hooks/records/useToday';
import {useDocumentHtml} from './useDocumentHtml';

// Each redraw reloads a web view, so typing is given a moment to pause.
const PAUSE_MS = 200;

const SAVED = 'Branding saved. What you have already sent stays as it was.';

/** A field that does not read well keeps the value that it last had. */
const useDebouncedValues = ({hookForm}) => {
  const [values, setValues] = useState({});
  useEffect(() => {
    let timer;
    const {unsubscribe} = hookForm.watch(typed => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        const read = readFields(brandingFields, typed).values;
        setValues(before => ({...before, ...read}));
      }, PAUSE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [hookForm]);
  return values;
};

export const useBranding = () => {
  const navigation = useNavigation();
  const business = useBusiness();
  const today = useToday();
  const {form, saveEdits} = useRecordForm('business', business, brandingFields);

  const values = useDebouncedValues(form);
  const shown = useMemo(() => ({...business, ...values}), [business, values]);
  const specimen = useMemo(() => specimenQuote(shown, today), [shown, today]);

  const emptyAmong = given =>
    Object.entries(SUGGESTED_WORDING).filter(([name]) => !given[name].trim());
  const suggest = () =>
    form.fill(Object.fromEntries(emptyAmong(form.hookForm.getValues())));

  return {
    form,
    layout: shown.layout,
    html: useDocumentHtml(specimen).html,
    suggest: emptyAmong(shown).length > 0 ? suggest : null,
    save: form.submit(async (_, changed) => {
      const edit = {type: 'business', recordId: business.id, fields: changed};
      if (await saveEdits([edit], SAVED)) {
        navigation.goBack();
      }
    }),
  };
};
