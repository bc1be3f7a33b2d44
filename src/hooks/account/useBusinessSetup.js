// The business's details, on first run and from Settings.
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm, useFields, useLeaveGuard} from '~components/Common';
import {businessFields} from '~config/businessFields';
import {standardVatRateFor, vatWarningOn} from '~core/money';
import {placeOfRegistration} from '~core/records';
import {counterProblemOn} from '~core/sending';
import {useSavedTyping} from '~hooks/forms/useSavedTyping';
import {useEdits} from '~hooks/records/useEdits';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {notify} from '~utils/notify';

export const useBusinessSetup = isFirstRun => {
  const navigation = useNavigation();
  const business = useBusiness();
  const {commit} = useEdits();
  const confirm = useConfirm();
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const form = useFields(businessFields, {values: business});
  useLeaveGuard(form);
  const {asTyped} = useSavedTyping(form, undefined, business);

  // A field that can be guessed from another is filled in, and updated, until the tiler
  // types their own value.
  const suggested = useRef({});
  const suggest = (name, text) => {
    const typed = form.hookForm.getValues(name);
    if (['', '0', suggested.current[name]].includes(typed)) {
      suggested.current[name] = text;
      form.retype(name, text);
    }
  };
  const onVatNumber = vatNumber =>
    suggest(
      'vatRate',
      String(
        standardVatRateFor(vatNumber, form.hookForm.getValues('currency')),
      ),
    );
  const onCompanyNumber = number =>
    suggest(
      'registeredIn',
      placeOfRegistration(number, form.hookForm.getValues('currency')),
    );

  const isVatMeant = async values => {
    const warning = vatWarningOn(values);
    const isMeant =
      !warning ||
      (await confirm({
        title: warning.question,
        message: warning.reason,
        confirmLabel: 'Save as it is',
        cancelLabel: 'Change it',
      }));
    if (!isMeant) {
      form.refuse(warning.field, warning.reason);
    }
    return isMeant;
  };

  const save = form.submit(async (values, changed) => {
    const reused = counterProblemOn(business, changed);
    if (reused) {
      form.refuse(reused.field, reused.message);
      return;
    }
    const touchesVat = 'vatRate' in changed || 'vatNumber' in changed;
    if (touchesVat && !(await isVatMeant(values))) {
      return;
    }
    const fields = isFirstRun ? {...changed, timeZone: deviceZone} : changed;
    const edits = asTyped({type: 'business', recordId: business.id, fields});
    if ((await commit(edits)) && !isFirstRun) {
      notify('Business details saved.', {tone: 'success'});
      navigation.goBack();
    }
  });

  const zones = isFirstRun ? [] : [...new Set([business.timeZone, deviceZone])];
  return {business, form, save, zones, onVatNumber, onCompanyNumber};
};
