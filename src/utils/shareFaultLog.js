import {faultLogText, readFaultLog} from '~services/faults/faultLog';
import {shareText} from './shareText';

export const shareFaultLog = async () =>
  shareText(faultLogText(await readFaultLog()), 'Tiling Quotes fault log');
