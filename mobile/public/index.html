<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/app/favicon.png" />
    <title>ISP Field Workforce</title>
  </head>
  <body>
    <noscript>ISP Field Workforce needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
