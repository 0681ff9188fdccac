id="{{id}}" value="{{value}}" maxlength="{{maxLength}}" {{#error}}aria-invalid="true" aria-describedby="{{id}}Error"{{/error}}
