// A copy of the whole business, to keep or to hand to an accountant.
import {ExportCard} from '~components/account/ExportCard';
import {OwnerOnly} from '~components/account/OwnerOnly';
import {ScreenFrame} from '~components/Common';

const TITLE = 'Export my data';

export const ExportData = () => (
  <OwnerOnly title={TITLE}>
    <ScreenFrame title={TITLE} subtitle="It needs a connection">
      <ExportCard />
    </ScreenFrame>
  </OwnerOnly>
);
