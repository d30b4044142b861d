<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Emberlark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <header id="status"></header>
    <main id="app" data-message="Loading Emberlark…"></main>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script
      src="/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true"
      onerror="
        document.getElementById('app').dataset.message =
          'The app did not build. Fix the error shown in the terminal, then reload.'
      "></script>
  </body>
</html>
