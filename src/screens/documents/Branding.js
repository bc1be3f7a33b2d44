// How the business's quotes and invoices look and read.
import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {OwnerOnly} from '~components/Account/OwnerOnly';
import {
  ActionButton,
  AfterFirstFrame,
  Card,
  Field,
  Fields,
  ScreenFrame,
  Section,
} from '~components/Common';
import {ColourSwatches} from '~components/Documents/ColourSwatches';
import {LivePreview} from '~components/Documents/LivePreview';
import {LogoField} from '~components/Pictures/LogoField';
import {layoutNamed} from '~core/documents';
import {useBranding} from '~hooks/documents/useBranding';

const BrandingForm = () => {
  const {form, layout, html, suggest, save} = useBranding();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ScreenFrame
      title="Branding"
      subtitle="What your customers see"
      tools={[{icon: Eye, label: 'Preview', onPress: () => setIsOpen(true)}]}
      footer={<ActionButton label="Save" onPress={save} />}>
      <LivePreview {...{html, isOpen, setIsOpen}} />
      <Card>
        <Field form={form} name="layout" hint={layoutNamed(layout).summary} />
        <Field form={form} name="brandColour" as={ColourSwatches} />
        <Field form={form} name="brandColour" />
        <Field form={form} name="logoKey" as={LogoField} />
        <Field form={form} name="logoOnColour" />
      </Card>
      <AfterFirstFrame>
        <Section title="Letterhead">
          <Card>
            <Fields form={form} names={['legalName', 'address', 'paper']} />
          </Card>
        </Section>
        <Section
          title="Wording"
          action={suggest && {label: 'Suggest wording', onPress: suggest}}>
          <Card>
            <Fields form={form} names={['intro', 'terms', 'signOff']} />
          </Card>
        </Section>
        <Section title="Messages">
          <Card>
            <Fields form={form} names={['quoteMessage', 'invoiceMessage']} />
          </Card>
        </Section>
      </AfterFirstFrame>
    </ScreenFrame>
  );
};

export const Branding = () => (
  <OwnerOnly title="Branding">
    <BrandingForm />
  </OwnerOnly>
);
