/** `SZALONKA_LONG_TESTS=1 npm test` also tries what takes minutes. */
export const IS_LONG_RUN = Boolean(process.env.SZALONKA_LONG_TESTS);
