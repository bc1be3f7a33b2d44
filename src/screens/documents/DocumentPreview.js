// A quote, an invoice or a shorter paper, exactly as the customer will get it.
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
import {useDocumentPreview} from '~hooks/useDocumentPreview';
import {HtmlView} from '~native/HtmlView';
import {space} from '~theme';

const MEDIA = [
  {value: 'print', label: 'PDF pages'},
  {value: 'screen', label: 'Phone size'},
];

export const DocumentPreview = ({route}) => {
  const {type, id} = route.params;
  const {
    printable,
    reference,
    medium,
    setMedium,
    sharePdf,
    html,
    isLogoMissing,
  } = useDocumentPreview(type, id);
  if (!printable) {
    return <MissingRecord what="document" />;
  }
  return (
    <ScreenFrame
      title={reference}
      subtitle={printable.document.customer.name}
      scroll={false}
      footer={
        <ActionButton icon={Share} label="Share PDF" onPress={sharePdf} />
      }>
      <Stack gap="sm" style={styles.controls}>
        <Segments
          label="Show as"
          options={MEDIA}
          value={medium}
          onChange={setMedium}
        />
        {isLogoMissing && (
          <Notice
            tone="warning"
            text="Your logo has not reached this device yet, so a PDF made now goes without it."
          />
        )}
      </Stack>
      <HtmlView html={html} accessibilityLabel={reference} />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  controls: {paddingHorizontal: space.lg, paddingVertical: space.md},
});
