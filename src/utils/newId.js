import uuid from 'react-native-uuid';
import {toUuidV7} from '~services/sync/toUuidV7';

/** For records and changes. It comes from Math.random, so never for a secret. */
export const newId = () => toUuidV7(uuid.v4());
