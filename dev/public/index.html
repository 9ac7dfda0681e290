<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Oftmet preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: "Loading…";
        margin: auto;
        font: 15px system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
