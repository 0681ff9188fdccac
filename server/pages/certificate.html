<style nonce="{{nonce}}">
  .seal {
    display: block;
    margin-bottom: 12px;
  }
  section {
    display: grid;
    gap: 8px;
    margin-top: 20px;
    padding: 4px 16px 20px;
    border: 1px solid var(--outline);
    border-radius: 14px;
    text-align: center;
  }
  section strong {
    color: var(--primary);
    font-size: 22px;
    line-height: 28px;
  }
</style>
<svg class="seal" width="48" height="48" viewBox="0 0 48 48" aria-hidden="true">
  <circle cx="24" cy="24" r="24" fill="#0b6b43" />
  <path d="m14 25 7 7 13-15" fill="none" stroke="#ffffff" stroke-width="4" stroke-linecap="round" />
</svg>
<h1>{{title}}</h1>
<p>{{text.message}}</p>
{{#certificate}}
<section lang="{{language}}">
  <h2>{{title}}</h2>
  <p>{{introduction}}</p>
  <strong>{{studentName}}</strong>
  <p>{{description}}</p>
  <p>{{metrics}}</p>
</section>
{{/certificate}}
