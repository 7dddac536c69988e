export const isCallOf = (request, op) =>
  Boolean(request.postData()?.includes(`"${op}"`));

/** The server does the call, and its answer never arrives. */
export async function loseAnswer(route) {
  await route.fetch();
  await route.abort();
}

/** The call never reaches the server. */
export const loseCall = route => route.abort();

/** Hands the next call of that function to `handle`. */
export const onNextCall = (page, name, handle) =>
  page.route(`**/${name}`, handle, {times: 1});

/** Hands each call of that staff operation to `handle`. */
export const onOperation = (page, op, handle) =>
  page.route('**/staffApi', route =>
    isCallOf(route.request(), op) ? handle(route) : route.continue(),
  );
