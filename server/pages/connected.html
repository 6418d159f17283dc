<p>The next step is in the app. If it did not open by itself, open it here.</p>
<a class="button" href="{{returnUrl}}">Open Replywren</a>
