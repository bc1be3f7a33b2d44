// Fills a calculator from a job's measured area, and from Materials & Rates.
import {useState} from 'react';
import {ChoiceField, PickerField, Row} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {zoneOption} from '~config/lineFields';
import {JobSheet} from './JobSheet';

export const FillFrom = ({calculation, mayChangeJob}) => {
  const {spec, jobRecords, zones} = calculation;
  const [isAsking, setAsking] = useState(false);
  const fillsItIn = ({kind, unit}) =>
    spec.kind ? kind === spec.kind : kind === 'labour' && unit === 'm2';

  return (
    <>
      <Row top wrap>
        {mayChangeJob && (
          <PickerField
            grow
            label="Job"
            placeholder="None"
            text={jobRecords?.job.title}
            onPress={() => setAsking(true)}
          />
        )}
        <ProductField
          grow
          label={`Saved ${spec.kind ?? 'rate'}`}
          none="None"
          hint={null}
          accepts={fillsItIn}
          adds={spec.kind ?? 'labour'}
          value={calculation.product}
          onChange={calculation.pickProduct}
        />
      </Row>
      {spec.measure && zones.length > 0 && (
        <ChoiceField
          label="Measured area"
          placeholder="None"
          options={zones.map(zoneOption)}
          value={calculation.zone?.key}
          onChange={calculation.pickZone}
        />
      )}
      {isAsking && (
        <JobSheet
          value={jobRecords?.job.id}
          onChange={calculation.setJobId}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
