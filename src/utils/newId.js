import uuid from 'react-native-uuid';
import {timeFirst} from '~services/sync/timeFirst';

/** For records and changes. It comes from Math.random, so never for a secret. */
export const newId = () => timeFirst(uuid.v4());
