// The error message that replaces a crashed part of the app, with "Try again" and other buttons.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ActionButton, Card, EmptyList, Stack} from '~components/Common';
import {shareFaultLog} from '~utils/shareFaultLog';

/** `children` are further buttons. */
export const FaultMessage = ({title, text, onRetry, children}) => (
  <Stack gap="lg">
    <Card>
      <EmptyList icon={TriangleAlert} title={title} text={text} />
    </Card>
    <Stack gap="sm">
      <ActionButton label="Try again" onPress={onRetry} />
      {children}
      <ActionButton
        kind="quiet"
        label="Share the fault log"
        onPress={shareFaultLog}
      />
    </Stack>
  </Stack>
);
