<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="light dark" />
        <title>Atoll</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./preview.css" />
    </head>
    <body>
        <div id="root"></div>
        <div id="system-notice" role="status" hidden></div>
        <script type="module" src="./index.tsx"></script>
    </body>
</html>
