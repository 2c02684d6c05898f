<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Simulated bank</title>
  <style>
    body {
      font:
        14px system-ui,
        sans-serif;
      margin: 24px auto;
      max-width: 1100px;
      padding: 0 20px;
      color: #111827;
    }
    h1,
    h2 {
      color: #164951;
    }
    td,
    th {
      padding: 4px 16px 4px 0;
      text-align: start;
    }
    #controls {
      columns: 320px;
    }
    form {
      break-inside: avoid;
      margin-bottom: 16px;
      padding: 4px 16px 16px;
      border: 1px solid #ebecef;
      border-radius: 12px;
      background: #f9fafb;
    }
    label {
      display: flex;
      justify-content: space-between;
      gap: 12px;
      margin: 6px 0;
    }
    output {
      display: block;
      margin-top: 8px;
      overflow-wrap: anywhere;
    }
  </style>
  <h1>Simulated bank</h1>
  <p>Every price, customer and recommendation here is simulated.</p>
  <h2>Outbox</h2>
  <table id="listMessages"></table>
  <h2>Newest orders</h2>
  <table id="listOrders"></table>
  <h2>Controls</h2>
  <div id="controls"></div>
  <script type="module" src="page.js"></script>
</html>
