<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{title}} · {{brand.name}}</title>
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
        font-size: 24px;
        line-height: 30px;
        overflow-wrap: anywhere;
        font-weight: 700;
      }
      header img,
      header svg {
        flex: none;
      }
      header img {
        width: 52px;
        height: 52px;
        padding: 5px;
        border-radius: 14px;
        background: #ffffff;
        object-fit: contain;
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
      h2 {
        margin: 20px 0 4px;
        font-size: 16px;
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
      .button {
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
      .tonal {
        margin-top: 8px;
        background: var(--page);
        color: var(--primary);
      }
      .address {
        margin-top: 20px;
        font-size: 14px;
      }
      footer {
        padding-bottom: 32px;
        text-align: center;
      }
      footer a {
        padding: 12px;
        color: var(--primary);
        font-size: 14px;
      }
      .button:active,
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
        {{#brand.logoUrl}}<img src="{{.}}" alt="" />{{/brand.logoUrl}} {{^brand.logoUrl}}
        <svg width="52" height="52" viewBox="0 0 52 52" aria-hidden="true">
          <rect width="52" height="52" rx="14" fill="#ffffff" fill-opacity="0.16" />
          <path d="M10 34V22a12 12 0 1 1 12 12z" fill="#ffffff" />
          <path d="M42 42H32a10 10 0 1 1 10-10z" fill="#b4b7ff" fill-opacity="0.9" />
        </svg>
        {{/brand.logoUrl}} {{brand.name}}
      </div>
    </header>
    <main aria-live="polite">{{> content}}</main>
    <footer><a href="{{brand.privacyPolicyUrl}}">{{labels.privacyPolicy}}</a></footer>
  </body>
</html>
