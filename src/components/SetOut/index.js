export {SetOutPreview} from './SetOutPreview';
