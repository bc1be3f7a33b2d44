// The faults that this device has had, exactly as they would be shared.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useState} from 'react';
import {
  ActionButton,
  Card,
  EmptyList,
  ScreenFrame,
  ThemedText,
} from '~components/Common';
import {faultLogText, readFaultLog} from '~services/faults/faultLog';
import {shareFaultLog} from '~utils/shareFaultLog';

export const FaultLog = () => {
  const [log, setLog] = useState(null);
  useEffect(() => {
    readFaultLog().then(setLog);
  }, []);
  const hasFaults = log?.length > 0;
  return (
    <ScreenFrame
      title="Fault log"
      subtitle="Kept on this device"
      isOnlyText
      footer={
        hasFaults && (
          <ActionButton label="Share the fault log" onPress={shareFaultLog} />
        )
      }>
      {log?.length === 0 && (
        <Card>
          <EmptyList
            icon={CircleCheck}
            title="No faults"
            text="If the app ever goes wrong, it is noted here for you to share."
          />
        </Card>
      )}
      {hasFaults && (
        <>
          <ThemedText tone="muted">
            Send this to whoever looks after your app. It holds no names,
            addresses or prices, and nothing that you typed.
          </ThemedText>
          <Card>
            <ThemedText variant="small" selectable>
              {faultLogText(log)}
            </ThemedText>
          </Card>
        </>
      )}
    </ScreenFrame>
  );
};
