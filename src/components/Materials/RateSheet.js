// Adds or edits a labour rate.
import {Fields, useFields} from '~components/Common';
import {rateFields} from '~config/materialFields';
import {useBusiness} from '~hooks/records/useRecordIndex';
import {ListedSheet} from './ListedSheet';

export const RateSheet = ({record, ...sheet}) => {
  const form = useFields(rateFields(useBusiness().currency), {values: record});
  return (
    <ListedSheet type="labourRate" noun="rate" {...{record, form}} {...sheet}>
      <Fields form={form} />
    </ListedSheet>
  );
};
