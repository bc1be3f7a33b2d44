// Cost and margin, for the tiler only. It can be hidden when the customer is watching.
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {Card, Section, ThemedText, TotalRows} from '~components/Common';
import {useDeviceState} from '~hooks/device/useDeviceState';

export const MarginCard = ({
  margin: {cost, margin, percent, uncosted},
  currency,
}) => {
  const [isHidden, setHidden] = useDeviceState('hidesMargin', false);
  return (
    <Section
      title="Only you see this"
      action={{
        label: isHidden ? 'Show' : 'Hide',
        icon: isHidden ? Eye : EyeOff,
        onPress: () => setHidden(!isHidden),
      }}>
      {!isHidden && (
        <Card>
          <TotalRows
            currency={currency}
            rows={[
              {label: 'Your cost', amount: cost},
              {
                label: percent === null ? 'Margin' : `Margin, ${percent} %`,
                amount: margin,
              },
            ]}
          />
          {uncosted > 0 && (
            <ThemedText variant="small" tone="muted">
              {uncosted === 1
                ? 'One material has no cost, so it counts at its price.'
                : `${uncosted} materials have no cost, so they count at their price.`}
            </ThemedText>
          )}
        </Card>
      )}
    </Section>
  );
};
