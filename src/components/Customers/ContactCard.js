// How to reach a customer: a tap calls or writes.
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserPen from 'lucide-react-native/icons/user-pen';
import {Card, ListRow} from '~components/Common';
import {callNumber, formatPhone, oneLine, writeEmail} from '~utils/contact';

export const ContactCard = ({customer: {phone, email, address}, onEdit}) => (
  <Card rows>
    {phone && (
      <ListRow
        icon={Phone}
        title={formatPhone(phone)}
        subtitle="Tap to call"
        chevron={false}
        onPress={() => callNumber(phone)}
      />
    )}
    {email && (
      <ListRow
        icon={Mail}
        title={email}
        subtitle="Tap to email"
        chevron={false}
        onPress={() => writeEmail(email)}
      />
    )}
    {!phone && !email && (
      <ListRow
        icon={UserPen}
        tone="warning"
        title="Add a phone number or email"
        subtitle="One is needed to send a quote."
        onPress={onEdit}
      />
    )}
    {address ? (
      <ListRow
        icon={MapPin}
        tone="neutral"
        title={oneLine(address)}
        titleLines={0}
        subtitle="Address"
      />
    ) : null}
  </Card>
);
