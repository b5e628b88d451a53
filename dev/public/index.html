<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        --inset-top: 0px;
        --inset-bottom: 24px;
        color-scheme: light dark;
      }
      @media (min-height: 700px) {
        :root {
          --inset-top: 8px;
          --inset-bottom: 34px;
        }
      }
      /* Simulates env(safe-area-inset-*), which is 0 in a desktop browser. */
      [style*='safe-area-inset'] {
        padding: var(--inset-top) 0 var(--inset-bottom) !important;
      }

      body {
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        font-family: system-ui, sans-serif;
        background: light-dark(#e6e9ef, #14171d);
      }
      #phone,
      #desktop {
        display: none;
        height: 100%;
      }
      [data-layout='phone'] #phone {
        display: flex;
        flex-direction: column;
      }
      [data-layout='desktop'] #desktop {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 48px;
      }
      .example-pack {
        padding: 0;
        border: 0;
        background: none;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }

      #root {
        position: relative;
        display: flex;
        flex: 1;
        flex-direction: column;
        min-height: 0;
        overflow: hidden;
      }
      /* Native behaviour that react-native-web lacks. */
      #root textarea {
        field-sizing: content;
      }
      #root [style*='Pretendard'] {
        word-break: keep-all;
      }
      /* The horizontal margin of a native header. */
      #root div:has(> div > h1[aria-level='1']) {
        padding-right: 6px;
      }
      /* A switch that is on ignores thumbColor. */
      #root div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      #root * {
        scrollbar-width: none;
      }
      #root :is(input, textarea) {
        outline: none;
      }

      #phone aside {
        display: flex;
        justify-content: space-between;
        padding: 0 18px;
        background: #000;
        color: #c8cdd6;
        font-size: 10px;
        line-height: 24px;
        white-space: nowrap;
      }
      #phone .example-pack {
        text-decoration: underline;
      }
      #phone::after {
        content: '';
        position: fixed;
        bottom: 6px;
        left: 33%;
        width: 34%;
        height: 5px;
        border-radius: 3px;
        background: #808590;
        pointer-events: none;
      }

      #desktop iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100dvh - 44px);
        border: 10px solid #000;
        border-radius: 40px;
        box-shadow: 0 20px 60px #0004;
      }
      #desktop aside {
        width: 300px;
        font-size: 15px;
        line-height: 1.5;
      }
      #desktop h1 {
        font-size: 22px;
      }
      #desktop .example-pack {
        padding: 12px 18px;
        border-radius: 12px;
        background: #1f4fe0;
        color: #fff;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <div id="phone">
      <aside>
        Preview: speech and translation are simulated
        <button class="example-pack">Example pack</button>
      </aside>
      <div id="root"></div>
    </div>
    <div id="desktop">
      <iframe title="Phone"></iframe>
      <aside>
        <h1>Trade Show Visit Log</h1>
        <p>This is the phone app running in a browser. What you enter stays in this browser.</p>
        <p>
          <strong>Speech and translation are simulated</strong>, as are the microphone and the
          camera. Each recording returns a prepared supplier answer.
        </p>
        <p>To start, download the fictional example pack and import it in the app.</p>
        <button class="example-pack">Download the example pack</button>
      </aside>
    </div>
  </body>
</html>
