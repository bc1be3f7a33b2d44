// The customer's page for a sent document: share its link, copy it, or look at it.
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import {Linking} from 'react-native';
import {
  ActionButton,
  ButtonRow,
  Card,
  IconButton,
  Section,
  Stack,
  ThemedText,
} from '~components/Common';
import {useAccount} from '~hooks/account/useAccount';
import {useRecord} from '~hooks/records/useRecordIndex';
import {copyText} from '~native/clipboard';
import {notify} from '~utils/notify';

const USES = {
  quote: 'They can read the quote here and give their answer, with no account.',
  invoice: 'They can see what is still owed here, with no account.',
};

const explanationOf = (type, {link, linkIsPublic}, isSample) => {
  if (isSample) {
    return 'With your own account, each customer gets a private link to a page like the PDF. The sample has no server to put it on.';
  }
  if (!link) {
    return 'The link will be here once this phone has synced.';
  }
  return linkIsPublic
    ? USES[type]
    : 'Your server has no public address, so this link may not open for the customer. It is left out of the message and the PDF.';
};

// `own` keeps the tiler's look from counting as the customer's.
const openPage = link =>
  Linking.openURL(`${link}?own`).catch(() =>
    notify('No browser would open the link. Copy it instead.', {tone: 'error'}),
  );

const copyLink = async link =>
  (await copyText(link))
    ? notify('Link copied.', {tone: 'success'})
    : notify(`It could not be copied. The link is ${link}`, {tone: 'error'});

export const CustomerLink = ({flow}) => {
  const record = useRecord(flow.type, flow.id);
  const {isSample} = useAccount().account;
  const {link} = record;
  return (
    <Section title="Customer’s page">
      <Card>
        <Stack>
          <ThemedText variant="small" tone="muted">
            {explanationOf(flow.type, record, isSample)}
          </ThemedText>
          {link && !isSample && (
            <ButtonRow>
              <ActionButton
                kind="second"
                compact
                grow
                icon={Share2}
                label="Share link"
                onPress={flow.shareLink}
              />
              <IconButton
                kind="tinted"
                icon={Copy}
                label="Copy link"
                onPress={() => copyLink(link)}
              />
              <IconButton
                kind="tinted"
                icon={ExternalLink}
                label="Open the customer’s page"
                onPress={() => openPage(link)}
              />
            </ButtonRow>
          )}
        </Stack>
      </Card>
    </Section>
  );
};
