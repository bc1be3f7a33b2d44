// A draft's footer: its total, Preview and Send.
import {useNavigation} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import {StyleSheet, View} from 'react-native';
import {ActionButton, ButtonRow, Row, ThemedText} from '~components/Common';
import {formatMoney} from '~core/money';

export const SendButton = ({flow, ...rest}) => (
  <ActionButton
    icon={Send}
    label="Send"
    onPress={flow.startSending}
    {...rest}
  />
);

export const SendBar = ({flow, total, currency, label = 'Total'}) => {
  const navigation = useNavigation();
  const {type, id} = flow;
  return (
    <Row wrap gap="sm">
      <View style={styles.total}>
        <ThemedText variant="tiny" tone="muted">
          {label}
        </ThemedText>
        <ThemedText variant="heading">
          {formatMoney(total, currency)}
        </ThemedText>
      </View>
      <ButtonRow style={styles.buttons}>
        <ActionButton
          kind="second"
          label="Preview"
          aria-label="Preview PDF"
          style={styles.button}
          onPress={() => navigation.navigate('DocumentPreview', {type, id})}
        />
        <SendButton flow={flow} style={styles.button} />
      </ButtonRow>
    </Row>
  );
};

const styles = StyleSheet.create({
  total: {flexGrow: 2},
  buttons: {flexGrow: 1, flexShrink: 1},
  button: {flexGrow: 1},
});
