// How a contractor is billed: the CIS that they withhold, and who accounts for the VAT.
import HardHat from 'lucide-react-native/icons/hard-hat';
import Percent from 'lucide-react-native/icons/percent';
import {Card, ListRow, Section} from '~components/Common';
import {contractorTermsOf} from '~core/billing';
import {useBusiness} from '~hooks/records/useRecordIndex';

export const ContractorCard = ({customer}) => {
  const {cis, vat} = contractorTermsOf(customer, useBusiness());
  return (
    <Section title="Contractor">
      <Card rows>
        <ListRow icon={HardHat} tone="neutral" {...cis} />
        {vat && <ListRow icon={Percent} tone="neutral" {...vat} />}
      </Card>
    </Section>
  );
};
