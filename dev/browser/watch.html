<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./watch/watch.css" />
    <title>Stridekin watch</title>
  </head>
  <body>
    <main id="watch"></main>
    <aside id="panel" aria-label="Development tools"></aside>
    <script type="module" src="./watch/main.tsx"></script>
  </body>
</html>
