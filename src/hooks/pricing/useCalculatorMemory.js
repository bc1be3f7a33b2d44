// What was last typed in the calculators stays on the device, so that tiles, adhesive
// and grout can be added to a quote in turn without typing the area again.
import omit from 'lodash/omit';
import {useState} from 'react';
import {useDeviceState} from '~hooks/device/useDeviceState';

const NOTHING = {jobId: null, zoneKey: null, typed: {}, tabs: {}};
const ROOM_FIELDS = ['lengthM', 'widthM', 'areaM2', 'edgeM', 'name'];

/**
 * Gives `[earlier, remember]`. `typed` is the form's text, and `tabs` holds each
 * calculator's own `{productId, bag}`. One job's measurements are not offered to another.
 */
export const useCalculatorMemory = jobId => {
  const [last, remember] = useDeviceState('calculators', NOTHING);
  const [earlier] = useState(() =>
    jobId && jobId !== last.jobId
      ? {
          ...last,
          zoneKey: null,
          carried: null,
          typed: omit(last.typed, ROOM_FIELDS),
        }
      : last,
  );
  return [earlier, remember];
};
