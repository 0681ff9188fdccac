<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{title}} · Cognate</title>
    <style nonce="{{nonce}}">
      :root {
        color-scheme: light dark;
        --page: #f6f7fe;
        --card: #ffffff;
        --text: #101a33;
        --secondary: #535a73;
        --outline: #7a8099;
        --primary: #4145cf;
        --on-primary: #ffffff;
        --error: #b3261e;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0c1120;
          --card: #171d31;
          --text: #e9ecf9;
          --secondary: #a9b0c9;
          --outline: #7f87a6;
          --primary: #b4b7ff;
          --on-primary: #14167a;
          --error: #ffb4ab;
        }
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: var(--page);
        color: var(--text);
        font:
          16px/22px Inter,
          system-ui,
          sans-serif;
      }
      header {
        padding: 64px 28px 104px;
        background: linear-gradient(135deg, #2a2c8f, #4145cf, #6a55e0);
        color: #ffffff;
      }
      header div {
        display: flex;
        align-items: center;
        gap: 12px;
        max-width: 384px;
        margin: 0 auto;
        font-size: 30px;
        font-weight: 700;
      }
      main {
        width: min(100% - 40px, 432px);
        margin: -56px auto 32px;
        padding: 24px;
        border-radius: 20px;
        background: var(--card);
        box-shadow: 0 12px 32px rgb(16 26 51 / 12%);
        overflow-wrap: anywhere;
      }
      h1 {
        margin: 0 0 4px;
        font-size: 21px;
        line-height: 28px;
      }
      p {
        margin: 0;
        color: var(--secondary);
      }
      label {
        display: block;
        margin: 20px 0 6px;
        font-size: 14px;
        font-weight: 600;
        color: var(--secondary);
      }
      .field,
      button {
        width: 100%;
        min-height: 50px;
        padding: 0 16px;
        border: 1px solid var(--outline);
        border-radius: 14px;
        background: transparent;
        color: inherit;
        font: inherit;
      }
      .field:read-only {
        border-color: transparent;
        background: var(--page);
      }
      .toggle {
        display: flex;
        align-items: center;
        gap: 10px;
        min-height: 44px;
        margin: 4px 0 8px;
        font-weight: 400;
      }
      .toggle input {
        width: 20px;
        height: 20px;
        margin: 0;
        accent-color: var(--primary);
      }
      .hint,
      #failure {
        margin-top: 6px;
        font-size: 13px;
      }
      #failure {
        color: var(--error);
      }
      button {
        border: 0;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        cursor: pointer;
      }
      #confirm {
        margin-top: 20px;
      }
      a {
        display: block;
        margin-top: 20px;
        padding: 14px 16px;
        border-radius: 14px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      a:active,
      button:active,
      button:disabled {
        opacity: 0.7;
      }
      :focus-visible {
        outline: 2px solid var(--primary);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <svg width="52" height="52" viewBox="0 0 52 52" aria-hidden="true">
          <rect width="52" height="52" rx="14" fill="#ffffff" fill-opacity="0.16" />
          <path d="M10 34V22a12 12 0 1 1 12 12z" fill="#ffffff" />
          <path d="M42 42H32a10 10 0 1 1 10-10z" fill="#b4b7ff" fill-opacity="0.9" />
        </svg>
        Cognate
      </div>
    </header>
    <main aria-live="polite">
      {{#account}}
      <form method="post">
        <h1>{{title}}</h1>
        <p>{{unitName}}</p>
        <label for="email">{{text.email}}</label>
        <input class="field" id="email" type="email" autocomplete="username" value="{{email}}" readonly />
        <label for="password">{{text.password}}</label>
        <input
          class="field"
          id="password"
          type="password"
          autocomplete="new-password"
          autocapitalize="none"
          minlength="{{minLength}}"
          maxlength="{{maxLength}}"
          aria-describedby="hint"
          required
          autofocus
        />
        <p class="hint" id="hint">{{text.hint}}</p>
        <p id="failure" role="alert" hidden>{{text.failure}}</p>
        <label class="toggle"><input id="reveal" type="checkbox" />{{text.reveal}}</label>
        <button>{{text.submit}}</button>
      </form>
      <section id="success" hidden>
        <h1>{{text.successTitle}}</h1>
        <p>{{text.successMessage}}</p>
        <a href="cognate://">{{text.openApp}}</a>
      </section>
      <script nonce="{{nonce}}">
        const form = document.querySelector('form');
        const submitButton = document.querySelector('button');
        const passwordInput = document.querySelector('#password');
        const failureMessage = document.querySelector('#failure');

        document.querySelector('#reveal').addEventListener('change', (event) => {
          passwordInput.type = event.target.checked ? 'text' : 'password';
        });

        /** Resolves to 'saved', 'expired' or 'failed'. */
        async function savePassword() {
          const token = new URLSearchParams(location.search).get('token');
          const response = await fetch(location.pathname, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ token, password: passwordInput.value }),
          });
          if (response.ok) return 'saved';
          return (await response.json()).code === 'link_expired' ? 'expired' : 'failed';
        }

        form.addEventListener('submit', async (event) => {
          event.preventDefault();
          submitButton.disabled = true;
          const outcome = await savePassword().catch(() => 'failed');
          submitButton.disabled = false;
          if (outcome === 'expired') return location.reload();
          failureMessage.hidden = outcome !== 'failed';
          form.hidden = outcome === 'saved';
          document.querySelector('#success').hidden = outcome !== 'saved';
        });
      </script>
      {{/account}} {{#invitation}}
      <h1>{{title}}</h1>
      <p>{{message}}</p>
      <a href="cognate://invitation?token={{token}}">{{text.openApp}}</a>
      {{/invitation}} {{#emailChange}}
      <form method="post">
        <h1>{{title}}</h1>
        <p>{{text.message}}</p>
        <label for="new-email">{{text.email}}</label>
        <input class="field" id="new-email" value="{{email}}" readonly />
        <p id="failure" role="alert" hidden>{{text.failure}}</p>
        <button id="confirm">{{text.submit}}</button>
      </form>
      <section id="success" hidden>
        <h1>{{text.successTitle}}</h1>
        <p>{{text.successMessage}}</p>
        <a href="cognate://">{{text.openApp}}</a>
      </section>
      <script nonce="{{nonce}}">
        const form = document.querySelector('form');
        const confirmButton = document.querySelector('#confirm');

        form.addEventListener('submit', async (event) => {
          event.preventDefault();
          confirmButton.disabled = true;
          const response = await fetch(location.pathname, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ token: new URLSearchParams(location.search).get('token') }),
          }).catch(() => Response.error());
          confirmButton.disabled = false;
          if (response.status === 400) return location.reload();
          form.hidden = response.ok;
          document.querySelector('#failure').hidden = response.ok;
          document.querySelector('#success').hidden = !response.ok;
        });
      </script>
      {{/emailChange}} {{#isExpired}}
      <h1>{{title}}</h1>
      <p>{{text.expiredMessage}}</p>
      {{/isExpired}}
    </main>
  </body>
</html>
