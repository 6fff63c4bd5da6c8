<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Relay unit stand-in</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="control.css" />
    <script type="module" src="control.js"></script>
  </head>
  <body>
    <header>
      <h1>Relay unit stand-in</h1>
      <label>
        Router
        <select id="router">
          <option value="true">Running</option>
          <option value="false">Dead</option>
        </select>
      </label>
      <label>
        The phone's Wi-Fi
        <select id="phone">
          <option value="true">On</option>
          <option value="false">Off</option>
        </select>
      </label>
      <label>
        The phone's Bluetooth
        <select id="radio">
          <option value="ready">On</option>
          <option value="off">Off</option>
          <option value="denied">Permission denied</option>
          <option value="locationOff">Location off</option>
          <option value="unsupported">No hardware</option>
        </select>
      </label>
    </header>
    <p id="problem" role="alert"></p>
    <main></main>

    <template id="unit">
      <section>
        <h2></h2>
        <p class="facts"></p>
        <ol class="channels"></ol>
        <div class="row">
          <button data-key="ac"></button>
          <button data-key="wifi"></button>
          <button data-key="bluetooth"></button>
          <button data-send="newAddress">Move to a new address</button>
          <button data-send="restart">Restart</button>
          <button data-send="reset">Make factory-fresh</button>
          <label>
            Firmware
            <select class="firmware">
              <option>standard</option>
              <option>bare</option>
              <option>newer</option>
              <option>minimal</option>
            </select>
          </label>
        </div>
        <form class="row">
          <time></time>
          <input type="datetime-local" name="time" aria-label="New time" required />
          <button>Set the clock</button>
          <button type="button" data-key="synced"></button>
        </form>
        <table>
          <caption>
            Wi-Fi networks in range
          </caption>
          <thead>
            <tr>
              <th>Name</th>
              <th>Password</th>
            </tr>
          </thead>
          <tbody></tbody>
        </table>
      </section>
    </template>

    <template id="channel">
      <li>
        <span class="lamp" role="img"></span>
        <span class="name"></span>
        <span class="state"></span>
        <label>Knob <input type="number" min="0" /> s</label>
      </li>
    </template>
  </body>
</html>
