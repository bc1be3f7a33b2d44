// Each test gets a new phone.
import {configure} from '@testing-library/react-native';
import {removeDisk, wipeDevice} from './device';
import {abortRequests, changeConnection} from './modules/network';

configure({asyncUtilTimeout: 20_000});
beforeEach(() => {
  wipeDevice();
  // NetInfo remembers the last state that it was told.
  changeConnection(true);
});
afterEach(abortRequests);
afterAll(removeDisk);
