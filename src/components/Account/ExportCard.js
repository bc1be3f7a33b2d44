// The card with the owner's "Export everything" button.
import Download from 'lucide-react-native/icons/download';
import {useSelector} from 'react-redux';
import {ActionButton, Card, Notice, ThemedText} from '~components/Common';
import {useExport} from '~hooks/account/useYourData';
import {countOf} from '~utils/countOf';

const sizeInWords = kilobytes =>
  kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;

export const ExportCard = ({kind}) => {
  const {problem, kilobytes, exportAll} = useExport();
  const waiting = useSelector(
    state => Object.keys(state.workspace.uploads).length,
  );
  return (
    <Card>
      <ThemedText tone="muted">
        One zip file with every record and photo, and your invoices and payments
        as spreadsheets for an accountant.
      </ThemedText>
      {waiting > 0 && (
        <Notice
          tone="warning"
          text={`It will lack ${countOf(waiting, 'picture')} that this device has yet to upload.`}
        />
      )}
      {problem ? <Notice tone="error" text={problem} /> : null}
      <ActionButton
        kind={kind}
        icon={Download}
        label="Export everything"
        onPress={exportAll}
      />
      {kilobytes > 0 && (
        <ThemedText
          variant="small"
          tone="muted"
          align="center">{`${sizeInWords(kilobytes)} downloaded so far`}</ThemedText>
      )}
    </Card>
  );
};
