import {Firestore, Query, Transaction} from 'firebase-admin/firestore';

/** For Jest: the reads that Firestore would bill for `work`. */
export async function countReads(work) {
  const spies = [
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
    jest.spyOn(Transaction.prototype, 'get'),
  ];
  try {
    await work();
    const answers = await Promise.all(
      spies.flatMap(spy => spy.mock.results.map(({value}) => value)),
    );
    // An empty answer costs one read too.
    return answers.reduce(
      (sum, each) => sum + (each.length || each.size || 1),
      0,
    );
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}
