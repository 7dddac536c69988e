// Firestore takes a stack trace at each call and React at each element, which
// is slow at Jest's depth of 100.
Error.stackTraceLimit = 12;
