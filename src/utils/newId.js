import uuid from 'react-native-uuid';

/** For records and changes. It comes from Math.random, so never for a secret. */
export const newId = () => uuid.v4();
