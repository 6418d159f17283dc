<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Replywren playground</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <script type="module" src="./playground/main.tsx"></script>
  </head>
  <body></body>
</html>
