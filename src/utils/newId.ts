import uuid from 'react-native-uuid';

/** Made once for a form, so that saving it twice makes one record. */
export const newId = () => uuid.v4();
