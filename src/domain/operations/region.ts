/** Where the functions run. */
export const REGION = 'europe-west1';
