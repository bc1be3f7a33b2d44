// The job form's "Use my location". Given the `locate` param, it runs as the form opens.
import {useRoute} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useEffect, useRef} from 'react';
import {ActionButton, Notice} from '~components/Common';
import {useMyLocation} from '~hooks/jobs/useMyLocation';

export const MyLocation = ({form}) => {
  const {notice, isLocating, locate} = useMyLocation(form);
  const onOpening = useRef(useRoute().params?.locate ? locate : null);
  useEffect(() => {
    onOpening.current?.();
    onOpening.current = null;
  }, []);
  return (
    <>
      {notice && <Notice {...notice} />}
      <ActionButton
        kind="second"
        compact
        icon={LocateFixed}
        label="Use my location"
        busy={isLocating}
        onPress={locate}
      />
    </>
  );
};
