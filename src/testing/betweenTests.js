// Each test gets a new phone.
import {configure} from '@testing-library/react-native';
import {removeDisk, wipeDevice} from './device';
import {abortRequests} from './modules/network';

configure({asyncUtilTimeout: 20_000});

beforeEach(wipeDevice);
afterEach(abortRequests);
afterAll(removeDisk);
