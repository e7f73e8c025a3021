<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Team Stats preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <nav aria-label="Preview scenarios">
      <h1>Team Stats preview</h1>
      <a href="./">Your games <small>Saved in this browser</small></a>
      <a href="?scenario=empty">First launch <small>In memory</small></a>
      <a href="?scenario=live">Game under way <small>Sample data, in memory</small></a>
      <a href="?scenario=season">Full season <small>Sample data, in memory</small></a>
    </nav>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
