// Area, tiles, adhesive, grout, leveller and trim, each answering as it is typed.
import {useState} from 'react';
import {AnswerStrip} from '~components/Calculators/AnswerStrip';
import {CalculatorTabs} from '~components/Calculators/CalculatorTabs';
import {FillFrom} from '~components/Calculators/FillFrom';
import {JobSheet} from '~components/Calculators/JobSheet';
import {
  ActionButton,
  ButtonRow,
  Card,
  Divider,
  Fields,
  ScreenFrame,
} from '~components/Common';
import {FieldPairs} from '~components/Materials/FieldPairs';
import {figureNamesOf} from '~config/calculatorFields';
import {useCalculator} from '~hooks/pricing/useCalculator';

export const Calculators = ({route: {params = {}}}) => {
  const calculation = useCalculator(params);
  const {form, calculator, spec, figures, answer, jobRecords, currency} =
    calculation;
  const [needsJob, setNeedsJob] = useState(false);
  const canSaveArea = jobRecords && calculator === 'rectangle';
  const isAreaFirst = canSaveArea && calculation.isForArea;
  const add = form.submit(() =>
    jobRecords ? calculation.addTo(jobRecords.job.id) : setNeedsJob(true),
  );

  return (
    <ScreenFrame
      title="Calculators"
      subtitle={jobRecords?.job.title ?? 'Answers as you type'}
      footer={
        <>
          <AnswerStrip
            {...{spec, figures, answer, currency}}
            product={calculation.product}
          />
          <ButtonRow>
            {canSaveArea && (
              <ActionButton
                grow
                kind={isAreaFirst ? 'main' : 'second'}
                label="Save area"
                onPress={calculation.saveArea}
              />
            )}
            <ActionButton
              grow
              kind={isAreaFirst ? 'second' : 'main'}
              label={params.invoiceId ? 'Add to invoice' : 'Add to quote'}
              onPress={add}
            />
          </ButtonRow>
        </>
      }>
      <CalculatorTabs value={calculator} onChange={calculation.switchTo} />
      <Card>
        <FillFrom calculation={calculation} mayChangeJob={!params.jobId} />
        <Divider />
        <FieldPairs form={form} names={figureNamesOf(calculator)} />
        <Fields form={form} names={['name', 'surface']} />
      </Card>
      {needsJob && (
        <JobSheet
          onChange={calculation.addTo}
          onClose={() => setNeedsJob(false)}
        />
      )}
    </ScreenFrame>
  );
};
