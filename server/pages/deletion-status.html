<p>Confirmation code: <code>{{confirmationCode}}</code></p>
{{#completedOn}}
<p>
  <strong>Completed on {{completedOn}}.</strong> We have deleted the access
  tokens, profile details and reply log that we held for the Instagram account
  or Facebook Pages in your request.
</p>
{{/completedOn}} {{^completedOn}}
<p>
  <strong>In progress.</strong> We have your request and are carrying it out.
  Reload this page in a few minutes.
</p>
{{/completedOn}}
<p>
  Your Replywren sign-in, your plan, the texts of your automations and your
  other accounts are not part of this request.
  <a href="{{publicUrl}}{{paths.deletion}}">You can delete those too.</a>
</p>
