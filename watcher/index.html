<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex, nofollow" />
    <link rel="icon" href="/src/icon.svg" />
    <title>Hoofway</title>
    <script type="module" src="/src/main.ts"></script>
  </head>
  <body>
    <main id="page" class="ride-page">
      <header class="status">
        <div class="brand-row">
          <span class="brand">Hoofway</span><span id="badge" class="badge">Loading</span>
        </div>
        <div aria-live="polite"><h1 id="headline">Loading the ride…</h1></div>
        <p id="detail"></p>
        <p id="connection" class="connection" role="alert" hidden>
          This browser can't reach Hoofway, so the page may be out of date. Trying again…
        </p>
        <noscript><p>Turn on JavaScript to follow this ride.</p></noscript>
      </header>
      <section class="map-frame" aria-label="Map of the ride">
        <div id="map"></div>
        <button id="recenter" class="button dark" hidden>
          <i data-lucide="locate-fixed"></i>Recentre
        </button>
      </section>
      <section id="details" class="details" hidden>
        <div id="help" class="help" hidden>
          <button id="acknowledge" class="button primary" hidden>I'm on my way</button>
          <p id="acknowledgement" role="status"></p>
          <div class="actions">
            <a id="call-rider" class="button"
              ><i data-lucide="phone"></i><span id="call-rider-label"></span
            ></a>
            <a id="call-emergency" class="button"
              ><i data-lucide="siren"></i><span id="call-emergency-label"></span
            ></a>
          </div>
          <div id="position" class="card">
            <h2 class="overline">Last known position</h2>
            <p id="coordinates" class="coordinates"></p>
            <p id="location"></p>
            <div class="actions">
              <button id="copy" class="button">
                <i data-lucide="copy"></i><span id="copy-label">Copy</span>
              </button>
              <a id="directions" class="button" rel="noreferrer" target="_blank"
                ><i data-lucide="navigation"></i>Directions</a
              >
            </div>
          </div>
        </div>
        <dl class="figures">
          <div>
            <dt class="overline">Started</dt>
            <dd id="started"></dd>
          </div>
          <div>
            <dt class="overline">Ridden</dt>
            <dd><span id="distance"></span><small id="distance-unit"></small></dd>
          </div>
          <div id="battery-figure">
            <dt class="overline">Battery</dt>
            <dd><span id="battery"></span><small>%</small></dd>
          </div>
        </dl>
        <div id="safety" class="card note">
          <i data-lucide="shield"></i>
          <p id="safety-text"></p>
        </div>
        <p id="accuracy" class="footnote"></p>
      </section>
    </main>
  </body>
</html>
