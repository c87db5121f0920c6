<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wickline control page</title>
    <style>
      :root {
        color-scheme: dark;
      }
      body {
        margin: 0 auto;
        padding: 24px;
        max-width: 1280px;
        background: #090b10;
        color: #f1f4f9;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      main {
        columns: 2 440px;
        gap: 16px;
      }
      section {
        break-inside: avoid;
        margin-bottom: 16px;
        padding: 16px;
        border: 1px solid #1f2733;
        border-radius: 14px;
        background: #0f131a;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 16px;
      }
      h3,
      p,
      label,
      th {
        color: #aab5c3;
        font-size: 12px;
      }
      form {
        display: flex;
        flex-wrap: wrap;
        align-items: end;
        gap: 8px;
        margin: 12px 0;
      }
      label {
        display: grid;
        gap: 2px;
      }
      input,
      select,
      button {
        box-sizing: border-box;
        height: 36px;
        padding: 0 10px;
        border: 1px solid #303b4a;
        border-radius: 8px;
        background: #161c26;
        color: #f1f4f9;
        font: inherit;
      }
      input {
        width: 120px;
      }
      button {
        background: #f1f4f9;
        color: #090b10;
        font-weight: 600;
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.5;
      }
      output {
        color: #f2b84b;
      }
      [data-source] {
        max-height: 280px;
        overflow: auto;
        font:
          12px/1.5 ui-monospace,
          monospace;
      }
      th,
      td {
        padding: 4px 12px 4px 0;
        text-align: left;
        vertical-align: top;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <h1>Wickline control page</h1>
    <main><!-- panels --></main>
    <script type="module">
      const REFRESH_INTERVAL_MS = 2000;

      function readFieldValue(field) {
        if (field.type === 'checkbox') return field.checked;
        return field.type === 'number' ? field.valueAsNumber : field.value;
      }

      // A form posts its non-empty named fields as JSON to its action.
      async function submitForm(form) {
        const fields = [...form.elements].filter((field) => field.name && field.value !== '');
        const body = Object.fromEntries(fields.map((field) => [field.name, readFieldValue(field)]));
        const output =
          form.querySelector('output') ?? form.appendChild(document.createElement('output'));
        output.value = 'Working…';
        const response = await fetch(form.getAttribute('action'), {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });
        output.value = response.ok ? 'Done' : await response.text();
      }

      function appendRow(table, cellTag, values) {
        const row = table.insertRow();
        for (const value of values) {
          const text = typeof value === 'string' ? value : JSON.stringify(value);
          row.appendChild(document.createElement(cellTag)).textContent = text;
        }
      }

      // An element with data-source shows the JSON object or array at that path as a table.
      async function refreshSource(element) {
        const records = [await (await fetch(element.dataset.source)).json()].flat();
        const table = document.createElement('table');
        appendRow(table, 'th', records.length > 0 ? Object.keys(records[0]) : ['Nothing yet']);
        records.forEach((record) => appendRow(table, 'td', Object.values(record)));
        if (table.textContent !== element.textContent) element.replaceChildren(table);
      }

      function refreshSources() {
        document.querySelectorAll('[data-source]').forEach(refreshSource);
      }

      document.addEventListener('submit', (event) => {
        event.preventDefault();
        submitForm(event.target).then(refreshSources);
      });
      refreshSources();
      setInterval(refreshSources, REFRESH_INTERVAL_MS);
    </script>
  </body>
</html>
