// A copy of the whole business, to keep or to hand to an accountant.
import Database from 'lucide-react-native/icons/database';
import Images from 'lucide-react-native/icons/images';
import Table from 'lucide-react-native/icons/table';
import {ExportCard} from '~components/Account/ExportCard';
import {OwnerOnly} from '~components/Account/OwnerOnly';
import {Card, ListRow, ScreenFrame, Section} from '~components/Common';

const TITLE = 'Export my data';

export const ExportData = () => (
  <OwnerOnly title={TITLE}>
    <ScreenFrame title={TITLE} subtitle="It needs a connection">
      <ExportCard />
      <Section title="What is in it">
        <Card rows>
          <ListRow
            icon={Table}
            title="Invoices and payments"
            subtitle="Two CSV files that open in a spreadsheet"
          />
          <ListRow
            icon={Images}
            title="Photos and logos"
            subtitle="Photos are in folders by job"
          />
          <ListRow
            icon={Database}
            title="Every record"
            subtitle="Customers, jobs, areas, quotes and prices, as JSON"
          />
        </Card>
      </Section>
    </ScreenFrame>
  </OwnerOnly>
);
