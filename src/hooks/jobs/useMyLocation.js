// "Use my location" on the job form. The tiler may not be at the site, so the position is
// used only if the address is empty or they accept it.
import {useState} from 'react';
import {useAccount} from '~hooks/account/useAccount';
import {useServer} from '~hooks/account/useServer';
import {openDeviceSettings} from '~native/deviceSettings';
import {currentPosition} from '~native/location';

const NO_ADDRESS =
  'No address could be looked up for where you are. Type it instead.';

/** `notice` is the result of the last attempt, as props for a Notice. */
export const useMyLocation = form => {
  const ask = useServer();
  const {account} = useAccount();
  const [notice, setNotice] = useState(null);
  const [isLocating, setLocating] = useState(false);
  const typed = name => form.hookForm.getValues(name).trim();

  const askForTyping = (tone, text, action) => {
    setNotice({tone, text, actions: [action]});
    form.hookForm.setFocus('siteAddress');
  };

  const accept = ({lat, lng, town}) =>
    form.fill({
      fix: {lat, lng, town, address: typed('siteAddress')},
      town: typed('town') || town,
    });

  const takeAddress = found => {
    form.fill({siteAddress: found.address});
    accept(found);
    found.source === 'site'
      ? setNotice({tone: 'success', text: 'You have worked here before.'})
      : askForTyping(
          'info',
          'That is the nearest town. Add the house and street.',
        );
  };

  const replaceAddress = found => ({
    label: 'Use this instead',
    onPress: () => {
      form.fill({town: ''});
      takeAddress(found);
    },
  });

  const keepAddress = found => ({
    label: 'I’m at the site',
    onPress: () => {
      accept(found);
      setNotice({
        tone: 'success',
        text: 'Your position will be saved with this address.',
      });
    },
  });

  const offer = found => {
    const {address, source} = found;
    if (!address) {
      askForTyping('warning', NO_ADDRESS, keepAddress(found));
    } else if (['', address].includes(typed('siteAddress'))) {
      takeAddress(found);
    } else {
      setNotice({
        text: `You are ${source === 'site' ? 'at' : 'near'} ${address}. The address above is kept.`,
        actions: [replaceAddress(found), keepAddress(found)],
      });
    }
  };

  const locate = async () => {
    setNotice(null);
    setLocating(true);
    try {
      const {lat, lng} = await currentPosition();
      const {data} = account.isSample
        ? {}
        : await ask('get', `/geo/reverse?lat=${lat}&lng=${lng}`);
      offer({...data, lat, lng});
    } catch ({message, denied}) {
      const settings = {label: 'Open settings', onPress: openDeviceSettings};
      askForTyping(
        'warning',
        message,
        denied && openDeviceSettings && settings,
      );
    }
    setLocating(false);
  };

  return {notice, isLocating, locate};
};
