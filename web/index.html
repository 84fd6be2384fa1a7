<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#085CA7" />
    <meta
      name="description"
      content="Projects, dispatch and site photos for your firm."
    />
    <title>Renosite</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript
      >Renosite needs JavaScript. Turn it on and reload this page.</noscript
    >
  </body>
</html>
