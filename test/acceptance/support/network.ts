const FUNCTIONS = '**/{staffApi,guestApi,requestCode,uploadPhoto}';

/** `name` is that of a function, or of an operation such as `booking.create`. */
export const isCallOf = (request, name) =>
  request.url().endsWith(`/${name}`) ||
  Boolean(request.postData()?.includes(`"${name}"`));

/** Hands each such call to `handle`. What the app asks by itself passes. */
export const onEachCall = (page, name, handle) =>
  page.route(FUNCTIONS, route =>
    isCallOf(route.request(), name) ? handle(route) : route.fallback(),
  );

export function onNextCall(page, name, handle) {
  let calls = 0;
  return onEachCall(page, name, route =>
    ++calls === 1 ? handle(route) : route.fallback(),
  );
}

/** The call never reaches the server. */
export const loseCall = route => route.abort();

/** The server does the call, and its answer never arrives. */
export async function loseAnswer(route) {
  await route.fetch();
  await route.abort();
}
