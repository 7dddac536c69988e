import {noop} from 'es-toolkit';

// firebase-functions logs each request and each failed send with these, and
// binds them at import. Errors still show.
console.debug = noop;
console.warn = noop;
