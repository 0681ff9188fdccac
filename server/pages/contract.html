<style nonce="{{nonce}}">
  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 8px 16px;
    margin: 20px 0;
    font-size: 14px;
  }
  dt {
    color: var(--secondary);
  }
  dd {
    margin: 0;
    font-weight: 600;
    text-align: end;
  }
  iframe {
    display: block;
    width: 100%;
    height: 60vh;
    border: 1px solid var(--outline);
    border-radius: 14px;
    background: #ffffff;
  }
  .agreement {
    margin: 12px 0;
    color: var(--text);
  }
  .agreement input {
    flex: none;
  }
</style>
{{#acceptedAt}}
<h1>{{text.acceptedTitle}}</h1>
<p>{{#acceptedName}}{{.}} · {{/acceptedName}}{{acceptedAt}}</p>
{{/acceptedAt}} {{^acceptedAt}}
<h1>{{title}}</h1>
<p>{{studentName}}</p>
{{/acceptedAt}}
<dl>
  {{#terms}}
  <dt>{{label}}</dt>
  <dd>{{value}}</dd>
  {{/terms}}
</dl>
{{#acceptedAt}}
<a class="button" href="contract/record?token={{token}}">{{text.downloadRecord}}</a>
<a class="button tonal" href="contract/file?token={{token}}">{{text.downloadContract}}</a>
{{/acceptedAt}} {{^acceptedAt}}
<iframe title="{{title}}" src="contract/view?token={{token}}" sandbox></iframe>
<a class="button tonal" href="contract/file?token={{token}}">{{text.downloadContract}}</a>
<form method="post">
  <label for="fullName">{{text.fullName}}</label>
  <input
    class="field"
    id="fullName"
    name="fullName"
    value="{{invalidForm.fullName}}"
    autocomplete="name"
    autocapitalize="words"
    maxlength="{{maxNameLength}}"
    required
  />
  {{#invalidForm}}
  <p id="failure" role="alert">{{text.invalidForm}}</p>
  {{/invalidForm}}
  <label class="toggle agreement"
    ><input name="agreement" type="checkbox" required />{{text.agreement}}</label
  >
  <button>{{text.accept}}</button>
  <p class="hint">{{text.recordNotice}}</p>
</form>
{{/acceptedAt}}
