<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Replywren</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <script type="module" src="./phone/main.tsx"></script>
  </head>
  <body></body>
</html>
