<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Voltmark preview</title>
    <link rel="icon" href="./workbench/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
    <link rel="stylesheet" href="./phone/systemSheets.css" />
    <link rel="stylesheet" href="./workbench/workbench.css" />
    <link rel="stylesheet" href="./workbench/panels.css" />
    <link rel="stylesheet" href="./workbench/controls.css" />
  </head>
  <body>
    <main id="phone"></main>
    <div id="system"></div>
    <aside id="workbench" aria-label="Workbench"></aside>
    <script type="module" src="./index.jsx"></script>
  </body>
</html>
