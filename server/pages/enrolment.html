<style nonce="{{nonce}}">
  nav {
    display: flex;
    margin: -14px -10px 0;
  }
  nav a {
    padding: 12px 10px;
    color: var(--primary);
    font-size: 14px;
    text-decoration: none;
  }
  nav a[aria-current] {
    color: var(--text);
    font-weight: 600;
  }
  h2 {
    margin-top: 28px;
    font-size: 18px;
  }
  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  li {
    padding: 12px 0;
    font-size: 14px;
  }
  li + li {
    border-top: 1px solid color-mix(in srgb, var(--outline) 25%, transparent);
  }
  li div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 8px;
  }
  li strong {
    font-size: 16px;
  }
  li span {
    flex: none;
    padding: 2px 10px;
    border-radius: 12px;
    background: var(--page);
    color: var(--primary);
    font-size: 13px;
    font-weight: 600;
  }
  label {
    margin-top: 14px;
  }
  .columns {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 76px;
    align-items: end;
    gap: 12px;
  }
  select.field:read-only {
    background: var(--card);
    border-color: var(--outline);
    text-overflow: ellipsis;
  }
  summary {
    margin-top: 8px;
    padding: 11px 0;
    color: var(--primary);
    font-weight: 600;
    cursor: pointer;
  }
  /* Only the next unused fieldset is offered. */
  details:not([open]) + details:not([open]) {
    display: none;
  }
  .toggle {
    align-items: flex-start;
    margin: 16px 0 0;
  }
  .toggle input {
    flex: none;
  }
  .field[aria-invalid] {
    border-color: var(--error);
  }
  .error {
    margin-top: 6px;
    color: var(--error);
    font-size: 14px;
  }
  form button {
    margin-top: 20px;
  }
</style>
<nav>
  {{#languages}}
  <a href="?language={{code}}" lang="{{code}}" {{#isCurrent}}aria-current="true" {{/isCurrent}}>{{name}}</a>
  {{/languages}}
</nav>
<h1>{{title}}</h1>
<p>{{text.message}}</p>
{{#classes.length}}<a class="button" href="#request">{{text.requestTitle}}</a>{{/classes.length}}
<h2>{{text.classesTitle}}</h2>
<ul>
  {{#classes}}
  <li>
    <div><strong>{{name}}</strong><span>{{seats}}</span></div>
    <p>{{level}} · {{schedule}}</p>
    {{#start}}
    <p>{{.}}</p>
    {{/start}}
  </li>
  {{/classes}}
</ul>
{{^classes}}
<p>{{text.noClasses}}</p>
{{/classes}}
<form id="request" method="post" action="?language={{language}}#request">
  <h2>{{text.requestTitle}}</h2>
  {{#failure}}
  <p class="error" role="alert">{{.}}</p>
  {{/failure}} {{#nameField}}
  <label for="{{id}}">{{text.name}}</label>
  <input class="field" name="name" autocomplete="name" required {{> enrolmentInput}} />
  {{> fieldError}} {{/nameField}} {{#phoneField}}
  <label for="{{id}}">{{text.phone}}</label>
  <input class="field" name="phone" type="tel" autocomplete="tel" required {{> enrolmentInput}} />
  {{> fieldError}} {{/phoneField}}
  <h2>{{text.learnersTitle}}</h2>
  <p>{{text.learnersHint}}</p>
  {{#learners}} {{^isOptional}} {{> enrolmentLearner}} {{/isOptional}} {{#isOptional}}
  <details {{#isOpen}}open{{/isOpen}}>
    <summary>{{text.anotherLearner}}</summary>
    {{> enrolmentLearner}}
  </details>
  {{/isOptional}} {{/learners}} {{#consentField}}
  <label class="toggle">
    <input name="consent" type="checkbox" value="yes" required {{#value}}checked{{/value}} />
    {{consentWording}}
  </label>
  {{> fieldError}} {{/consentField}}
  <button>{{text.submit}}</button>
</form>
