// The details that go on every quote and invoice.
import LogOut from 'lucide-react-native/icons/log-out';
import {
  ActionButton,
  AfterFirstFrame,
  Card,
  Field,
  Fields,
  Row,
  ScreenFrame,
  Section,
  ThemedText,
} from '~components/Common';
import {JoinTeam} from '~components/Access/JoinTeam';
import {LogoField} from '~components/Pictures/LogoField';
import {OwnerOnly} from '~components/Account/OwnerOnly';
import {currencyOptions} from '~config/businessFields';
import {COUNTERS} from '~core/records';
import {useBusinessSetup} from '~hooks/account/useBusinessSetup';
import {useSignOut} from '~hooks/account/useSignOut';

const SetupForm = ({isFirstRun}) => {
  const {business, form, save, zones, onVatNumber, onCompanyNumber} =
    useBusinessSetup(isFirstRun);
  const signOut = useSignOut();
  return (
    <ScreenFrame
      title={isFirstRun ? 'Set up your business' : 'Business details'}
      subtitle={
        isFirstRun ? 'Only the name is needed now' : 'For quotes and invoices'
      }
      tools={[
        isFirstRun && {icon: LogOut, label: 'Sign out', onPress: signOut},
      ]}
      footer={<ActionButton label="Save" onPress={save} />}>
      {isFirstRun && <JoinTeam />}
      <Section title="Your letterhead">
        <Card>
          <Field form={form} name="name" />
          <Field form={form} name="logoKey" as={LogoField} />
          <Fields
            form={form}
            names={['logoOnColour', 'contactLines', 'address']}
          />
        </Card>
      </Section>
      <AfterFirstFrame>
        <Section title="VAT and currency">
          <Card>
            <Field form={form} name="vatNumber" onChange={onVatNumber} />
            <Field form={form} name="vatRate" />
            <Field
              form={form}
              name="currency"
              options={currencyOptions(business.currency)}
            />
          </Card>
        </Section>
        <Section title="Getting paid">
          <Card>
            <Row top wrap>
              <Fields
                form={form}
                names={['quoteValidityDays', 'paymentTermsDays']}
                grow
              />
            </Row>
            {zones.length > 1 && (
              <Field
                form={form}
                name="timeZone"
                options={zones.map(value => ({value, label: value}))}
              />
            )}
            <Fields form={form} names={['bankDetails', 'reviewLink']} />
          </Card>
        </Section>
        <Section title="Limited company">
          <Card>
            <Field
              form={form}
              name="companyNumber"
              onChange={onCompanyNumber}
            />
            <Fields
              form={form}
              names={['legalName', 'registeredIn', 'registeredOffice']}
            />
          </Card>
        </Section>
        <Section title="Numbering">
          <Card>
            <ThemedText variant="small" tone="muted">
              Coming from another tool or a paper book? Carry on from where you
              were.
            </ThemedText>
            <Fields form={form} names={Object.values(COUNTERS)} />
          </Card>
        </Section>
      </AfterFirstFrame>
    </ScreenFrame>
  );
};

export const FirstRun = () => <SetupForm isFirstRun />;

export const BusinessSetup = () => (
  <OwnerOnly title="Business details">
    <SetupForm />
  </OwnerOnly>
);
