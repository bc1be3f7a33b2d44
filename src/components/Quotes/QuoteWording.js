// A sent quote's own words, to be read. `names` picks among them.
import {Card, Stack, ThemedText} from '~components/Common';

const HEADINGS = {
  scope: 'Scope of work',
  exclusions: 'Not included',
  terms: 'Terms',
};

export const QuoteWording = ({document, names}) => {
  const written = names.filter(name => document[name].trim());
  return (
    written.length > 0 && (
      <Card>
        <Stack>
          {written.map(name => (
            <Stack key={name} gap="xs">
              <ThemedText variant="label" tone="muted">
                {HEADINGS[name]}
              </ThemedText>
              <ThemedText>{document[name].trim()}</ThemedText>
            </Stack>
          ))}
        </Stack>
      </Card>
    )
  );
};
