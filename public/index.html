<!doctype html>
<!-- The dev server's page. It has no closing body tag, because Expo injects the phone entry there. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Ginti</title>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=true" defer></script>
</html>
