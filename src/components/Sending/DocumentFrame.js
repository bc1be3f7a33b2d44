// The screen around a quote or an invoice: its header, its tools and its send sheet.
import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import {ClashCards} from '~components/Clashes/ClashCards';
import {ScreenFrame} from '~components/Common';
import {isOffered} from '~core/clashes';
import {clashesOn} from '~core/records';
import {useRecord} from '~hooks/records/useRecordIndex';
import {SendSheet} from './SendSheet';

export const DocumentFrame = ({
  flow,
  document,
  isDraft,
  onMore,
  children,
  ...frame
}) => {
  const navigation = useNavigation();
  const {type, id} = flow;
  const record = useRecord(type, id);
  return (
    <>
      {/* Its key brings the top of the screen into view once the draft is sent. */}
      <ScreenFrame
        key={isDraft}
        wide
        subtitle={`${document.customer.name} · ${document.job.title}`}
        tools={[
          !isDraft && {
            icon: Eye,
            label: 'Preview PDF',
            onPress: () => navigation.navigate('DocumentPreview', {type, id}),
          },
          {icon: Ellipsis, label: 'More', onPress: onMore},
        ]}
        {...frame}>
        <ClashCards clashes={clashesOn(type, record).filter(isOffered)} />
        {children}
      </ScreenFrame>
      <SendSheet flow={flow} />
    </>
  );
};
