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
  {{> appLinks}}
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
