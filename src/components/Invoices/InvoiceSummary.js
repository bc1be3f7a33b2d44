// The top of a sent invoice: what is still to pay, and by when.
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Row,
  Stack,
  StatusTag,
  ThemedText,
  usePalette,
} from '~components/Common';
import {
  invoiceProgressOf,
  invoiceTitleOf,
  isAwaitingPayment,
  payableOn,
} from '~core/billing';
import {formatMoney} from '~core/money';
import {radius, space} from '~theme';

const PaidBar = ({paid, outstanding}) => {
  const palette = usePalette();
  return (
    <View style={[styles.track, {backgroundColor: palette.neutralTint}]}>
      <View style={{flex: paid, backgroundColor: palette.success}} />
      <View style={{flex: outstanding}} />
    </View>
  );
};

export const InvoiceSummary = ({
  jobRecords,
  invoice,
  document,
  status,
  balance,
  today,
}) => {
  const money = amount => formatMoney(amount, document.currency);
  const isOpen = isAwaitingPayment(status);
  const payable = isOpen && payableOn(balance, today);
  const label = isOpen ? 'Outstanding' : invoiceTitleOf(document);
  const figure = money(isOpen ? balance.outstanding : document.toPay);
  return (
    <Card>
      <Stack gap="xs">
        <Row spread wrap gap="xs">
          <ThemedText variant="label" tone="muted">
            {label}
          </ThemedText>
          <StatusTag status={status} />
        </Row>
        <ThemedText variant="display">{figure}</ThemedText>
        <ThemedText
          variant="label"
          tone={status === 'overdue' ? 'error' : 'text'}>
          {invoiceProgressOf(jobRecords, invoice, today)}
        </ThemedText>
      </Stack>
      {isOpen && payable > 0 && payable < balance.outstanding && (
        <ThemedText
          variant="small"
          tone="muted">{`${money(payable)} to pay now, and the rest is retention`}</ThemedText>
      )}
      {isOpen && balance.paid > 0 && (
        <Stack gap="xs">
          <PaidBar {...balance} />
          <ThemedText variant="small" tone="muted">
            {`${money(balance.paid)} of ${money(balance.left.toPay)} paid`}
          </ThemedText>
        </Stack>
      )}
      {status !== 'replaced' && balance?.credit > 0 && (
        <ThemedText variant="label" tone="warning">
          {`${money(balance.credit)} is held as credit`}
        </ThemedText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
  },
});
