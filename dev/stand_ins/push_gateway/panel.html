<section>
  <h2>Push gateway</h2>
  <form action="/control/push/permission">
    <label
      >Notification permission
      <select name="isGranted">
        <option value="true">Granted</option>
        <option value="false">Denied</option>
      </select></label
    >
    <button>Apply</button>
  </form>
  <form action="/control/push/behavior">
    <label
      >Pushes
      <select name="outcome">
        <option value="succeed">Succeed</option>
        <option value="fail">Fail</option>
        <option value="outage">Gateway is down</option>
        <option value="unregistered">Token is dead</option>
      </select></label
    >
    <label
      >Response delay in seconds
      <input name="delaySeconds" type="number" min="0" max="60" value="0"
    /></label>
    <button>Apply</button>
  </form>
  <div data-source="/control/push/inbox"></div>
</section>
