{{#error}}
<p class="error" id="{{id}}Error">{{.}}</p>
{{/error}}
