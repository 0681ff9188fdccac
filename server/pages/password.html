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
  {{> appLinks}}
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
