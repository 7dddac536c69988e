/** The logging push gateway takes any token. */
export const pushToken = () => Promise.resolve('dev-device');
