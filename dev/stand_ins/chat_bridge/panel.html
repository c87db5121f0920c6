<section>
  <h2>Chat bridge</h2>
  <form action="/control/chat/code">
    <label>Chat <input name="chatId" value="my-chat" required /></label>
    <label>Link code <input name="code" placeholder="7KQ4-M2XD" required /></label>
    <button>Send</button>
  </form>
  <div data-source="/control/chat/last-reply"></div>
  <form action="/control/chat/behavior">
    <label
      >Messages
      <select name="outcome">
        <option value="succeed">Succeed</option>
        <option value="outage">Bridge is down</option>
        <option value="blocked">Chat is gone</option>
      </select></label
    >
    <label
      >Response delay in seconds
      <input name="delaySeconds" type="number" min="0" max="60" value="0"
    /></label>
    <button>Apply</button>
  </form>
  <div data-source="/control/chat/inbox"></div>
</section>
