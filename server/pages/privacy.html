<p>
  Replywren answers comments on a seller's Instagram account or Facebook Page
  with a direct message. {{operatorName}} runs this service. This page says what
  it stores about sellers and about the people who comment, and for how long.
</p>

<h2>If you use the app</h2>
<ul>
  <li>
    <strong>Your user account:</strong> your e-mail address, language, sign-up
    date, plan and the number of replies used. Kept until you delete your
    account.
  </li>
  <li>
    <strong>Signing in:</strong> the address that asked for a code, and a
    scrambled form of the code, for up to two hours. A scrambled form of your
    session, and your phone's notification token, until you sign out or leave
    the app unused for 90 days.
  </li>
  <li>
    <strong>Connected accounts:</strong> the id, name and picture address of
    each account or Page, the id that Meta gives you for this app, and an
    encrypted access token. We never see your password. Disconnecting erases the
    token. The rest stays with your reply log until you delete your account.
    What a login gives us for an account that you do not connect is erased
    within two hours.
  </li>
  <li>
    <strong>Automations:</strong> the words, messages, links and prices that you
    enter. Kept until you delete the automation or your account.
  </li>
  <li>
    <strong>Posts:</strong> the id, date and comment count of the posts that
    your automations watch, until you delete your account. Our server shows
    captions and pictures to you without storing them.
  </li>
  <li>
    <strong>Notices to you:</strong> held encrypted until they are sent, for up
    to 7 days.
  </li>
  <li>
    <strong>On your phone:</strong> your session, and a copy of your lists for
    when you are offline. Signing out clears both.
  </li>
</ul>

<h2>If you commented on a seller's post</h2>
<p>
  A comment that matches none of the seller's automations is not stored. For one
  that matches, the seller's reply log holds:
</p>
<ul>
  <li>
    your username or display name, and the id that Meta gives you for that
    seller;
  </li>
  <li>the comment, its time and its post;</li>
  <li>the message sent to you and when, or why none was sent;</li>
  <li>
    if the seller asks for a follow, when you were asked and when you answered.
    We ask Instagram whether you follow that seller. What you type in a direct
    message is never stored;
  </li>
  <li>
    if the seller counts clicks, how often the link in your message was opened,
    with no IP address, device details or cookie.
  </li>
</ul>
<p>
  The seller can read and export this log. It is kept until the seller deletes
  their account or has Meta ask us to delete it, or until you ask us. If you do,
  we keep only the comment's id until the comment is 7 days old, so that it is
  not answered again.
</p>

<h2>Who else gets it</h2>
<p>
  Meta gets the replies that we send for a seller. Our mail provider carries
  sign-in codes and notices to the seller, and so does their phone's
  notification service where that is on. A notice can name a commenter. We sell
  no data, show no adverts, and use no trackers or cookies.
</p>

<h2>Logs and backups</h2>
<p>
  The server's logs hold no comments, messages, codes or tokens. IP addresses
  are held briefly in memory to limit abuse. Deleted data can remain in a backup
  until that backup is replaced.
</p>

<h2>Your choices</h2>
<p>
  You can
  <a href="{{publicUrl}}{{paths.deletion}}">have your data deleted</a> at any
  time. For a copy, a correction or any question, write to
  <a href="mailto:{{supportEmail}}">{{supportEmail}}</a>.
</p>
