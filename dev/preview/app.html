<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a network error, the Firestore SDK would load a test image from google.com. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data:" />
    <title>Courtfolk</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"><p class="loading">Loading the app…</p></div>
    <script type="module" src="./phone/index.js"></script>
  </body>
</html>
