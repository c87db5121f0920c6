<section>
  <h2>Mail inbox</h2>
  <div data-source="/control/mail/inbox"></div>
</section>
