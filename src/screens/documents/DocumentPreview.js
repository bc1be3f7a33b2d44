// A quote, an invoice or a shorter document, exactly as the customer will get it.
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  MissingRecord,
  Notice,
  ScreenFrame,
  Segments,
  Stack,
} from '~components/Common';
import {SendButton, SendNotices, SendSheet} from '~components/Sending';
import {RECORD_TYPES} from '~core/records';
import {useDocumentPreview} from '~hooks/documents/useDocumentPreview';
import {useSendFlow} from '~hooks/sending/useSendFlow';
import {HtmlView} from '~native/HtmlView';
import {space} from '~theme';

const MEDIA = [
  {value: 'print', label: 'PDF pages'},
  {value: 'screen', label: 'Phone size'},
];

export const DocumentPreview = ({route}) => {
  const {type, id} = route.params;
  const preview = useDocumentPreview(type, id);
  const flow = useSendFlow(type, id);
  const {printable, reference, sharePdf} = preview;
  if (!printable) {
    return <MissingRecord what="document" />;
  }
  const isSendable = RECORD_TYPES[type].isDraft;
  const isDraft = isSendable && printable.number === null;

  return (
    <ScreenFrame
      title={reference}
      subtitle={printable.document.customer.name}
      scroll={false}
      tools={[
        isDraft && {
          icon: FileDown,
          label: 'Share draft PDF',
          onPress: () => flow.isHeld() || sharePdf(),
        },
      ]}
      footer={
        isDraft ? (
          <SendButton flow={flow} />
        ) : (
          <ActionButton
            icon={Share}
            label="Share PDF"
            onPress={isSendable ? flow.shareAgain : sharePdf}
          />
        )
      }>
      <Stack gap="sm" style={styles.controls}>
        <Segments
          label="Show as"
          options={MEDIA}
          value={preview.medium}
          onChange={preview.setMedium}
        />
        {isSendable && <SendNotices flow={flow} isSettled />}
        {preview.isLogoMissing && (
          <Notice
            tone="warning"
            text="Your logo has not reached this device yet, so a PDF made now goes without it."
          />
        )}
      </Stack>
      <HtmlView html={preview.html} accessibilityLabel={reference} />
      <SendSheet flow={flow} />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  controls: {paddingHorizontal: space.lg, paddingVertical: space.md},
});
