<p>
  This link is incomplete or no longer in use. If it came in a message, ask the
  sender for a new one.
</p>
