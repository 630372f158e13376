<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daynotch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <!-- The body is the phone's screen, because react-native-web appends modals to it. -->
  <body id="app">
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
