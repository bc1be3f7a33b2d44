import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import {notify} from '~utils/notify';

// The menu has closed by now, so it has nowhere of its own to show progress.
const announced = share => () => {
  notify('Making the PDF…');
  return share();
};

/** For a sent document's MenuSheet. */
export const sharingItems = flow => [
  {
    label: 'Share again',
    subtitle: 'The PDF and its message',
    icon: Share2,
    onPress: announced(flow.shareAgain),
  },
  {
    label: 'Share the file alone',
    subtitle: 'For an app that dropped the PDF',
    icon: FileText,
    onPress: announced(flow.shareFileAlone),
  },
];
