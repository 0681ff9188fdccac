<h1>{{title}}</h1>
{{#text.sections}}
<h2>{{heading}}</h2>
<p>{{body}}</p>
{{/text.sections}}
