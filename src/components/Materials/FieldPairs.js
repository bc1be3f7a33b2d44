// Fields two to a row. One that `isWide` or has a hint takes the whole row.
import {Field, Row} from '~components/Common';

const isWide = field => field.isWide || field.hint;

const inPairs = (names, fields) =>
  names.reduce((rows, name) => {
    const last = rows[rows.length - 1];
    const fits =
      last?.length === 1 && !isWide(fields[last[0]]) && !isWide(fields[name]);
    return fits ? [...rows.slice(0, -1), [...last, name]] : [...rows, [name]];
  }, []);

export const FieldPairs = ({form, names}) =>
  inPairs(names, form.fields).map(pair => (
    <Row key={pair.join()} top wrap>
      {pair.map(name => (
        <Field key={name} grow form={form} name={name} />
      ))}
    </Row>
  ));
