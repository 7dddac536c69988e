<!doctype html>
<html lang="hu">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Szalonka</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="./splash.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/favicon.svg" alt="Szalonka" width="96" height="96" />
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
