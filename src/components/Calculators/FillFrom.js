// Fills a calculator from a job's measured area, and from Materials & Rates.
import {useState} from 'react';
import {ChoiceField, PickerField, Row} from '~components/Common';
import {ProductField} from '~components/Materials/ProductField';
import {zoneOption} from '~config/lineFields';
import {JobSheet} from './JobSheet';

export const FillFrom = ({sum, mayChangeJob}) => {
  const {spec, jobRecords, zones} = sum;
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
          value={sum.product}
          onChange={sum.pickProduct}
        />
      </Row>
      {spec.measure && zones.length > 0 && (
        <ChoiceField
          label="Measured area"
          placeholder="None"
          options={zones.map(zoneOption)}
          value={sum.zone?.key}
          onChange={sum.pickZone}
        />
      )}
      {isAsking && (
        <JobSheet
          value={jobRecords?.job.id}
          onChange={sum.setJobId}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
