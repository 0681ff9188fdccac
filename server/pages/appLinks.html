<a class="button" href="{{app.url}}">{{labels.openApp}}</a>
{{#app.appStoreUrl}}
<a class="button tonal" href="{{.}}">{{labels.appStore}}</a>
{{/app.appStoreUrl}} {{#app.playStoreUrl}}
<a class="button tonal" href="{{.}}">{{labels.playStore}}</a>
{{/app.playStoreUrl}}
<p class="address">{{labels.address}} <strong>{{app.address}}</strong></p>
