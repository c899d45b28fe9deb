<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/icon.svg" />
    <title>Get the app</title>
  </head>
  <body>
    <script type="module" src="/src/public/install/main.ts"></script>
  </body>
</html>
