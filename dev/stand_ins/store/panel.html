<section>
  <h2>Store</h2>
  <form action="/control/store/behavior">
    <label
      >Purchases
      <select name="outcome">
        <option value="succeed">Succeed</option>
        <option value="fail">Fail</option>
        <option value="cancel">Are cancelled</option>
        <option value="outage">Store is down</option>
      </select></label
    >
    <label
      >Delay in seconds <input name="delaySeconds" type="number" min="0" max="60" value="0"
    /></label>
    <button>Apply</button>
  </form>
  <form action="/control/store/expire"><button>Expire all subscriptions</button></form>
  <div data-source="/control/store/subscriptions"></div>
</section>
