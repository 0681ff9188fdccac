<h1>{{title}}</h1>
<p>{{text.message}}</p>
