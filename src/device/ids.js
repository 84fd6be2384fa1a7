import uuid from 'react-native-uuid';

/** For record ids only: the source of randomness is not fit for secrets. */
export const newId = () => uuid.v4();
