<!doctype html>
<!-- A translator would turn the Hebrew and its readings, which stand in English sentences too, into other words. -->
<html lang="en" dir="ltr" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="google" content="notranslate" />
    <meta name="theme-color" content="#f4ebd7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191310" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <script>
      // The router would take this file's name for a page that doesn't exist.
      if (location.pathname.endsWith('/index.html')) history.replaceState(null, '', './');
      // A script that is missing or broken is not worth waiting for.
      addEventListener(
        'error',
        ({ target }) => (target === window || target.src) && document.getElementById('cover')?.classList.add('failed'),
        true,
      );
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The ground shows before any script runs, so the dark theme has no white flash. The colours are theme.ts's. */
      html {
        --ground: #f4ebd7;
        --cover: #7a1e24;
        --onCover: #fffbf1;
        --rule: #9a7526;
        --gilt: #e9c27a;
        color-scheme: light dark;
        background: var(--ground);
      }
      @media (prefers-color-scheme: dark) {
        html {
          --ground: #191310;
          --cover: #5e1a1f;
          --onCover: #fff6e3;
          --rule: #a58546;
        }
      }
      #cover:not([hidden]) {
        position: fixed;
        inset: 0;
        display: flex;
        overflow: auto;
        padding: 16px;
        background: var(--ground);
        color: var(--onCover);
        font:
          1rem/1.5 Georgia,
          serif;
        text-align: center;
      }
      #cover > div {
        box-sizing: border-box;
        width: min(100%, 18rem);
        margin: auto;
        padding: min(48px, 6vh) 24px;
        border: 2px solid var(--rule);
        border-radius: 3px;
        outline: 1px solid var(--rule);
        outline-offset: -7px;
        background: var(--cover);
      }
      #cover svg {
        height: min(96px, 18vh);
        fill: var(--gilt);
      }
      #cover p {
        margin: 12px 0;
      }
      #cover .name {
        color: var(--gilt);
        font-size: 1.4375rem;
        font-weight: bold;
      }
      #cover button {
        width: 100%;
        min-height: 52px;
        border: 0;
        border-radius: 3px;
        background: var(--gilt);
        color: var(--cover);
        font: inherit;
        font-weight: bold;
        cursor: pointer;
      }
      #cover button:active {
        opacity: 0.7;
      }
      /* Loading goes on behind it. At 400 kbit/s the app opens before it shows. */
      #stalled {
        animation: unseen 20s;
      }
      .failed #stalled {
        animation: none;
      }
      @keyframes unseen {
        from,
        to {
          height: 0;
          overflow: hidden;
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="cover">
      <div>
        <svg viewBox="50 -650 500 662" aria-hidden="true">
          <path
            d="M487 10Q486 1 482 -7.5Q478 -16 470.5 -26.5Q463 -37 450 -52L86 -467Q61 -495 56.5 -521.5Q52 -548 52 -558Q52 -587 60 -606Q68 -625 77 -647L101 -647L101 -643Q101 -628 109 -607Q117 -586 145 -554L502 -147Q516 -132 523 -117.5Q530 -103 533 -90Q536 -77 536 -64Q536 -32 524.5 -16.5Q513 -1 501 10ZM52 0L52 -46L61 -46Q84 -46 91.5 -54.5Q99 -63 94 -82L77 -155Q66 -204 68 -243.5Q70 -283 95 -323L153 -417L180 -387L149 -329Q131 -295 129 -266Q127 -237 144 -199L182 -115Q195 -87 195.5 -58Q196 -29 182 0ZM398 -261L355 -306Q355 -317 359.5 -332Q364 -347 371 -363Q378 -379 384 -391L443 -500L483 -488L428 -385Q417 -363 410 -342Q403 -321 400.5 -301Q398 -281 398 -261ZM541 -468L412 -489Q387 -493 374.5 -504.5Q362 -516 362 -553Q362 -570 367.5 -594Q373 -618 386 -647L413 -647L413 -641Q413 -618 424 -607Q435 -596 455 -593L510 -584Q530 -581 539.5 -568Q549 -555 549 -530Q549 -520 547.5 -507.5Q546 -495 541 -468Z"
          />
        </svg>
        <p class="name">Hebrew Reading</p>
        <noscript>This app needs JavaScript.</noscript>
        <div id="stalled" role="alert">
          <p>The app has not loaded yet. Check your connection.</p>
          <button type="button" onclick="location.reload()">Try again</button>
        </div>
      </div>
    </div>
  </body>
</html>
