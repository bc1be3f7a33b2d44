// "Use my location" on the job form. What was typed is never replaced without a tap.
import {useState} from 'react';
import {openDeviceSettings} from '~native/deviceSettings';
import {currentPosition} from '~native/location';
import {useAccount} from './useAccount';
import {useServer} from './useServer';

const NO_ADDRESS =
  'No address could be looked up for where you are. Type it instead.';

/** `news` is what to say of the last try, as a Notice's props. */
export const useMyLocation = form => {
  const ask = useServer();
  const {account} = useAccount();
  const [news, setNews] = useState(null);
  const [isLocating, setLocating] = useState(false);
  const typed = name => form.hookForm.getValues(name).trim();

  const askForTyping = (tone, text, action) => {
    setNews({tone, text, actions: [action]});
    form.hookForm.setFocus('siteAddress');
  };

  const take = ({address, town, source}) => {
    const fillAddress = () => {
      form.fill({siteAddress: address});
      source === 'site'
        ? setNews({tone: 'success', text: 'You have worked here before.'})
        : askForTyping(
            'info',
            'That is the nearest town. Add the house and street.',
          );
    };
    if (town && !typed('town')) {
      form.fill({town});
    }
    if (['', address].includes(typed('siteAddress'))) {
      fillAddress();
    } else {
      setNews({
        text: `You are ${source === 'site' ? 'at' : 'near'} ${address}. The address above is kept.`,
        actions: [{label: 'Use this instead', onPress: fillAddress}],
      });
    }
  };

  const locate = async () => {
    setNews(null);
    setLocating(true);
    try {
      const {lat, lng} = await currentPosition();
      form.fill({siteLat: lat, siteLng: lng});
      const {data} = account.isSample
        ? {}
        : await ask('get', `/geo/reverse?lat=${lat}&lng=${lng}`);
      data?.address ? take(data) : askForTyping('warning', NO_ADDRESS);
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

  return {news, isLocating, locate};
};
