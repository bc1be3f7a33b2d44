// What the app collects, in plain words.
import {Card, ScreenFrame, Stack, ThemedText} from '~components/Common';

const TOPICS = {
  'Your account':
    'Your email address, and your password in a scrambled form that cannot be read back.',
  'What you enter':
    'Your business details and logo, customers, jobs, measurements, prices, quotes, invoices and payments. They are kept on this device and on your business’s server, and your team can see them.',
  'What your customers do':
    'When a customer opens the link to a quote or an invoice, and any answer, name or signature that they give there.',
  'The camera and your pictures':
    'Only when you take or choose a picture, and only that picture. Job photos are kept with their job, and the server strips the location tags from its copies.',
  'Your location':
    'Only when you tap “Use my location”. Your business’s server looks up the address. That one position is saved with the job only if you accept it.',
  'Faults in the app':
    'When one happened and where in the code, with nothing that you typed. This log stays on the device unless you share it.',
  'Where it goes':
    'To your business’s server and nowhere else, encrypted on its way across the internet. There is no advertising, tracking or analytics. A document leaves only when you share it.',
  'Taking it out, or deleting it':
    'In Settings, an owner can export everything, and anyone can delete their account. An owner’s deletion takes the whole business with it.',
};

export const Privacy = () => (
  <ScreenFrame title="What the app collects" isOnlyText>
    {Object.entries(TOPICS).map(([title, text]) => (
      <Card key={title}>
        <Stack gap="xs">
          <ThemedText variant="strong" role="heading" aria-level={2}>
            {title}
          </ThemedText>
          <ThemedText tone="muted">{text}</ThemedText>
        </Stack>
      </Card>
    ))}
  </ScreenFrame>
);
