// Figures two abreast. One with a hint takes the whole width, so that the hint stays short.
import {Field, Row} from '~components/Common';

const inPairs = (names, fields) =>
  names.reduce((rows, name) => {
    const last = rows[rows.length - 1];
    const fits =
      last?.length === 1 && !fields[last[0]].hint && !fields[name].hint;
    return fits ? [...rows.slice(0, -1), [...last, name]] : [...rows, [name]];
  }, []);

export const FieldPairs = ({form, names, onChange}) =>
  inPairs(names, form.fields).map(pair => (
    <Row key={pair.join()} top>
      {pair.map(name => (
        <Field
          key={name}
          grow
          form={form}
          name={name}
          onChange={() => onChange?.(name)}
        />
      ))}
    </Row>
  ));
