import {noop} from 'es-toolkit';

// firebase-functions logs each request here, and binds the method at import.
console.debug = noop;
