<section>
  <h2>Market</h2>
  <div data-source="/control/market/state"></div>
  <form action="/control/market/close">
    <label
      >30m candles <input name="count" type="number" min="1" max="1000" value="1" required
    /></label>
    <button>Close candles</button>
  </form>
  <form action="/control/market/price">
    <label>Coin <input name="symbol" value="ETH" required /></label>
    <label>Change in % <input name="changePct" type="number" step="any" placeholder="-5" /></label>
    <label>Or a price <input name="price" type="number" step="any" min="0" /></label>
    <button>Move the price</button>
  </form>
  <p>The open candle moves to that price and closes there.</p>
  <h3>Faults</h3>
  <form action="/control/market/stall">
    <label
      >Feed
      <select name="stalled">
        <option value="true">Stalled</option>
        <option value="false">Running</option>
      </select></label
    >
    <button>Apply</button>
  </form>
  <p>Stall the feed and close 3 candles to make 30m stale, 5 for 1h and 17 for 4h.</p>
  <form action="/control/market/listing">
    <label>Coin <input name="symbol" value="SOL" required /></label>
    <label
      >Status
      <select name="listed">
        <option value="false">Delisted</option>
        <option value="true">Listed</option>
      </select></label
    >
    <button>Apply</button>
  </form>
  <form action="/control/market/gap">
    <label>Coin <input name="symbol" value="SOL" required /></label>
    <label
      >Next candles <input name="count" type="number" min="1" max="1000" value="12" required
    /></label>
    <button>Leave them out</button>
  </form>
  <form action="/control/market/fault">
    <label
      >Replies
      <select name="kind">
        <option value="">Normal</option>
        <option value="rateLimit">Rate limit (429)</option>
        <option value="ban">Ban (418)</option>
        <option value="blockedRegion">Blocked region (451)</option>
        <option value="serverError">Server error (503)</option>
        <option value="timeout">Timeout</option>
        <option value="emptyPage">Empty pages</option>
        <option value="shortPage">Short pages</option>
        <option value="zeroPrice">Zero price</option>
        <option value="microsecondTime">Time in microseconds</option>
        <option value="duplicateRow">Duplicate row</option>
        <option value="truncatedRow">Truncated row</option>
      </select></label
    >
    <label>Coin <input name="symbol" placeholder="All" /></label>
    <label>Requests <input name="count" type="number" min="1" placeholder="All" /></label>
    <button>Apply</button>
  </form>
</section>
