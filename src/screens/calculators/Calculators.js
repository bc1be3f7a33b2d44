// Area, tiles, adhesive, grout, leveller and trim, each answering as it is typed.
import {useState} from 'react';
import {AnswerStrip} from '~components/Calculators/AnswerStrip';
import {JobSheet} from '~components/Calculators/JobSheet';
import {
  ActionButton,
  Card,
  ChoiceField,
  Fields,
  FilterChips,
  Notice,
  PickerField,
  Row,
  ScreenFrame,
} from '~components/Common';
import {FieldPairs} from '~components/Materials/FieldPairs';
import {ProductField} from '~components/Materials/ProductField';
import {figureNamesOf} from '~config/calculatorFields';
import {zoneOption} from '~config/lineFields';
import {useCalculator} from '~hooks/useCalculator';
import Sigma from 'lucide-react-native/icons/sigma';

export const Calculators = ({route: {params = {}}}) => {
  const sum = useCalculator(params);
  const {form, calculator, spec, figures, answer, file, zones} = sum;
  const [asking, setAsking] = useState(null);
  const canSaveArea = file && calculator === 'rectangle';
  const isAreaFirst = canSaveArea && sum.isForArea;
  const fillsItIn = product =>
    spec.kind
      ? product.kind === spec.kind
      : product.kind === 'labour' && product.unit === 'm2';
  const add = form.submit(() =>
    file ? sum.addTo(file.job.id) : setAsking({onPick: sum.addTo}),
  );

  return (
    <ScreenFrame
      title="Calculators"
      subtitle={file?.job.title ?? 'Answers as you type'}
      footer={
        <>
          <AnswerStrip {...{spec, figures, answer}} currency={sum.currency} />
          <Row gap="sm">
            {canSaveArea && (
              <ActionButton
                grow
                kind={isAreaFirst ? 'main' : 'second'}
                label="Save area"
                onPress={sum.saveArea}
              />
            )}
            <ActionButton
              grow
              kind={isAreaFirst ? 'second' : 'main'}
              label={params.invoiceId ? 'Add to invoice' : 'Add to quote'}
              onPress={add}
            />
          </Row>
        </>
      }>
      <FilterChips
        wrap
        label="Calculator"
        options={form.fields.calculator.options}
        value={calculator}
        onChange={sum.switchTo}
      />
      <Card>
        <FieldPairs form={form} names={figureNamesOf(calculator)} />
        <Fields form={form} names={['name', 'surface']} />
      </Card>
      {answer && <Notice icon={Sigma} text={spec.working(figures, answer)} />}
      <Card>
        {!params.jobId && (
          <PickerField
            label="Job"
            placeholder="None"
            text={file?.job.title}
            onPress={() => setAsking({onPick: sum.setJobId})}
          />
        )}
        {spec.measure && zones.length > 0 && (
          <ChoiceField
            label="Measured area"
            placeholder="None"
            options={zones.map(zoneOption)}
            value={sum.zone?.key}
            onChange={sum.pickZone}
          />
        )}
        <ProductField
          label={spec.kind ? `Saved ${spec.kind}` : 'Saved rate'}
          none="None"
          accepts={fillsItIn}
          adds={spec.kind ?? 'labour'}
          value={sum.product}
          onChange={sum.pickProduct}
        />
      </Card>
      {asking && (
        <JobSheet
          value={file?.job.id}
          onChange={asking.onPick}
          onClose={() => setAsking(null)}
        />
      )}
    </ScreenFrame>
  );
};
