import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';

/** For a sent document's MenuSheet. */
export const sharingItems = flow => [
  {
    label: 'Share again',
    subtitle: 'The PDF and its message',
    icon: Share2,
    onPress: flow.shareAgain,
  },
  {
    label: 'Share the file alone',
    subtitle: 'For an app that dropped the PDF',
    icon: FileText,
    onPress: flow.shareFileAlone,
  },
];
