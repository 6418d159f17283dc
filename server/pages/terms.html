<p>
  These terms are between you and {{operatorName}}, who runs this Replywren
  service. By signing in you accept them.
</p>

<h2>What Replywren does</h2>
<p>
  It watches the Instagram accounts and Facebook Pages that you connect. When a
  comment matches one of your automations, it sends your message to that person
  and, if you ask, replies under the comment. It publishes no posts, follows
  nobody, and messages only people who commented first.
</p>

<h2>What you agree to</h2>
<ul>
  <li>Connect only accounts that you are allowed to manage.</li>
  <li>
    You answer for what your automations say and link to. Send no spam and
    nothing unlawful or misleading.
  </li>
  <li>
    Keep to Meta's terms and community standards. Its spam rules discourage
    requiring a follow, so that option is at your own risk.
  </li>
  <li>Where the law requires it, say in your message that it is automated.</li>
  <li>Use the reply log only to serve the people in it.</li>
</ul>

<h2>Plans</h2>
<p>
  Each plan allows a number of replies a month, as the app shows. Only messages
  that were sent count. A plan bought through an app store is billed, renewed,
  cancelled and refunded by that store. Deleting your account does not cancel
  it.
</p>

<h2>What we cannot promise</h2>
<p>
  Meta decides whether a message is delivered. It limits how many go out in an
  hour, and can delay or refuse one or restrict an account. The app shows what
  happened to each reply. The service is provided as it is and, as far as the
  law allows, we are not liable for lost sales or for what Meta does. Your
  rights as a consumer stay as they are.
</p>

<h2>Ending and changes</h2>
<p>
  You can <a href="{{publicUrl}}{{paths.deletion}}">delete your account</a> at
  any time. We may close an account that breaks these terms. When the terms
  change, this page changes with them.
</p>
<p>Questions go to <a href="mailto:{{supportEmail}}">{{supportEmail}}</a>.</p>
