// The top of a sent invoice: what is still to pay, and by when.
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Row,
  Stack,
  StatusTag,
  usePalette,
  Words,
} from '~components/Common';
import {
  formatMoney,
  invoiceProgressOf,
  invoiceTitleOf,
  isAwaitingPayment,
  payableOn,
} from '~core';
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

export const InvoiceStanding = ({
  file,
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
          <Words variant="label" tone="muted">
            {label}
          </Words>
          <StatusTag status={status} />
        </Row>
        <Words variant="display">{figure}</Words>
        <Words variant="label" tone={status === 'overdue' ? 'error' : 'text'}>
          {invoiceProgressOf(file, invoice, today)}
        </Words>
      </Stack>
      {isOpen && payable > 0 && payable < balance.outstanding && (
        <Words
          variant="small"
          tone="muted">{`${money(payable)} to pay now, and the rest is retention`}</Words>
      )}
      {isOpen && balance.paid > 0 && (
        <Stack gap="xs">
          <PaidBar {...balance} />
          <Words variant="small" tone="muted">
            {`${money(balance.paid)} of ${money(balance.left.toPay)} paid`}
          </Words>
        </Stack>
      )}
      {status !== 'replaced' && balance?.credit > 0 && (
        <Words variant="label" tone="warning">
          {`${money(balance.credit)} is held as credit`}
        </Words>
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
