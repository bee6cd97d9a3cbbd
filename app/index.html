<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Find the marks you lose. Win them back." />
    <title>Ankpath</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/browser/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/browser/main.ts"></script>
  </body>
</html>
