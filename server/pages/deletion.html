<h2>Delete your Replywren account</h2>
<p>
  In the app, open Settings, choose Delete account and type DELETE. This erases
  your e-mail address, connected accounts, access tokens, automations and reply
  log at once, and cannot be undone.
</p>
<p>
  We also ask Facebook to withdraw our access. Instagram offers no way for us to
  do that, so remove Replywren yourself under Apps and websites in Instagram's
  settings.
</p>

<h2>Delete what came from Instagram or Facebook</h2>
<p>
  Remove Replywren under Apps and websites in Instagram's settings, or under
  Business integrations in Facebook's, and ask there for your data to be
  deleted. We erase the access tokens, profile details and reply log of that
  account or those Pages, and Meta gives you a code and a link to follow the
  request. Your Replywren sign-in, your plan, the texts of your automations and
  your other accounts stay. So does a scrambled form of the account's id, which
  gives you those automations back if you connect it again.
</p>
<p>
  Disconnecting an account in the app erases its access token and keeps its
  reply log.
</p>

<h2>If you commented on a seller's post</h2>
<p>
  Write to {{operatorName}} at
  <a href="mailto:{{supportEmail}}">{{supportEmail}}</a> with your Instagram
  username or Facebook name, and the account that you commented on. We erase
  your comments and the record of the replies to them from our server. The
  comment on the post and the messages in your inbox are held by Meta, and you
  can delete them there.
</p>

<h2>If you can no longer sign in</h2>
<p>
  Write to the same address from the e-mail address that you signed up with.
</p>
