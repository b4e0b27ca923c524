<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex, nofollow" />
    <link rel="icon" href="/src/icon.svg" />
    <title>Stop Hoofway messages</title>
    <script type="module" src="/src/unsubscribe.ts"></script>
  </head>
  <body>
    <main class="message-page">
      <span class="brand">Hoofway</span>
      <div aria-live="polite">
        <h1 id="headline">Stop these messages?</h1>
        <p id="detail">
          You will get no more ride links and no more alarms, even if the rider has a fall. The app
          tells the rider, so that they can choose someone else.
        </p>
      </div>
      <button id="unsubscribe" class="button primary">Stop all messages</button>
    </main>
  </body>
</html>
