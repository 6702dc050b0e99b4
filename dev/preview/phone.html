<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tillbook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div class="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg width="66" height="12" viewBox="0 0 66 12" fill="currentColor">
        <path d="M0 8h3v4H0zm4.5-2h3v6h-3zM9 3h3v9H9zm4.5-3h3v12h-3z" />
        <path d="M29.5 12 21.5 3.5a11.5 11.5 0 0 1 16 0z" />
        <rect x="42.5" y="0.5" width="21" height="11" rx="3" fill="none" stroke="currentColor" />
        <rect x="44" y="2" width="18" height="8" rx="1.5" />
        <path d="M64.5 4H66v4h-1.5z" />
      </svg>
    </div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
