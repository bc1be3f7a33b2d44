import {Branding} from '~screens/documents/Branding';
import {DocumentPreview} from '~screens/documents/DocumentPreview';

export const documentScreens = {Branding, DocumentPreview};
