<!doctype html>
<html lang="en" data-theme="dark">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Packreel</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./src/recorder/main.tsx"></script>
  </body>
</html>
