<div class="columns">
  {{#nameField}}
  <div>
    <label for="{{id}}">{{text.learnerName}}</label>
    <input class="field" name="learnerName" autocomplete="off" autocapitalize="words" {{> enrolmentInput}} />
  </div>
  {{/nameField}} {{#ageField}}
  <div>
    <label for="{{id}}">{{text.age}}</label>
    <input class="field" name="learnerAge" inputmode="numeric" autocomplete="off" {{> enrolmentInput}} />
  </div>
  {{/ageField}}
</div>
{{#nameField}}{{> fieldError}}{{/nameField}} {{#ageField}}{{> fieldError}}{{/ageField}} {{#options.length}}
<label for="learnerClassId{{index}}">{{text.class}}</label>
<select class="field" id="learnerClassId{{index}}" name="learnerClassId">
  <option value="">{{text.undecided}}</option>
  {{#options}}
  <option value="{{id}}" {{#isSelected}}selected{{/isSelected}}>{{name}} · {{schedule}}</option>
  {{/options}}
</select>
{{/options.length}}
