const REFRESH_MS = 250;

/** Each two-way button: its two values, and what it offers while the unit has the first or not. */
const TOGGLES = {
  ac: { values: ["PRESENT", "LOST"], labels: ["Cut the mains", "Restore the mains"] },
  wifi: { values: ["up", "silent"], labels: ["Kill Wi-Fi", "Restore Wi-Fi"] },
  bluetooth: { values: ["up", "away"], labels: ["Walk out of range", "Walk back in range"] },
  synced: { values: [true, false], labels: ["Lose time sync", "Regain time sync"] },
};

const problem = document.querySelector("#problem");
const radio = document.querySelector("#radio");
const router = document.querySelector("#router");
const phone = document.querySelector("#phone");
const sections = new Map();
let refusal = "";

async function post(path, body) {
  const response = await fetch(path, { method: "POST", body: JSON.stringify(body) });
  refusal = response.ok ? "" : (await response.json()).error;
}

function copyOf(templateId) {
  return document.querySelector(templateId).content.firstElementChild.cloneNode(true);
}

// Rewriting unchanged text would clear the selection of someone copying a password.
function setText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

// A field that is being edited is left alone.
function setValue(field, value) {
  if (document.activeElement !== field) field.value = value;
}

function buildSection(unit) {
  const section = copyOf("#unit");
  const send = (body) => post(`/units/${unit.number}`, body);
  section.ariaLabel = `Unit ${unit.number}`;
  for (const { i } of unit.channels) {
    const item = copyOf("#channel");
    const knob = item.querySelector("input");
    knob.ariaLabel = `Knob ${i}, seconds`;
    knob.onchange = () => send({ knobSec: { [i]: knob.valueAsNumber } });
    section.querySelector(".channels").append(item);
  }
  for (const button of section.querySelectorAll("[data-send]")) {
    button.onclick = () => send({ [button.dataset.send]: true });
  }
  for (const button of section.querySelectorAll("[data-key]")) {
    button.onclick = () => send({ [button.dataset.key]: JSON.parse(button.value) });
  }
  section.querySelector(".firmware").onchange = ({ target }) => send({ firmware: target.value });
  section.querySelector("form").onsubmit = (event) => {
    event.preventDefault();
    void send({ time: `${event.target.elements.time.value}:00` });
  };
  document.querySelector("main").append(section);
  return section;
}

function showChannels(section, unit) {
  section.querySelectorAll(".channels li").forEach((item, index) => {
    const { i, name, knobSec } = unit.channels[index];
    const { s, r } = unit.status.ch[index];
    const lamp = item.querySelector(".lamp");
    const knob = item.querySelector("input");
    lamp.classList.toggle("lit", unit.relays[index]);
    lamp.ariaLabel = `Lamp ${i} ${unit.relays[index] ? "lit" : "dark"}`;
    setText(item.querySelector(".name"), name);
    setText(item.querySelector(".state"), s === "PENDING" ? `${s} ${r} s` : s);
    setValue(knob, knobSec);
  });
}

function showNetworks(section, networks) {
  const body = section.querySelector("tbody");
  while (body.rows.length > networks.length) body.deleteRow(-1);
  networks.forEach(({ ssid, password, hidden }, index) => {
    const row = body.rows[index] ?? body.insertRow();
    [hidden ? `${ssid} (hidden)` : ssid, password || "(open)"].forEach((text, column) =>
      setText(row.cells[column] ?? row.insertCell(), text),
    );
  });
}

function showUnit(unit) {
  if (!sections.has(unit.number)) sections.set(unit.number, buildSection(unit));
  const section = sections.get(unit.number);
  const facts = [
    unit.mac,
    unit.pin ? `PIN ${unit.pin}` : "factory-fresh",
    unit.ssid ? `${unit.ssid} ${unit.address.ip}:${unit.address.port}` : "on no network",
    unit.bluetoothConnected ? "Bluetooth connected" : "Bluetooth idle",
  ];
  setText(section.querySelector("h2"), unit.name);
  setText(section.querySelector(".facts"), facts.join(" · "));
  setText(section.querySelector("time"), unit.status.time.slice(0, 19).replace("T", " "));
  setValue(section.querySelector(".firmware"), unit.firmware);
  for (const button of section.querySelectorAll("[data-key]")) {
    const { values, labels } = TOGGLES[button.dataset.key];
    const isNormal = { ...unit, ...unit.status }[button.dataset.key] === values[0];
    setText(button, labels[isNormal ? 0 : 1]);
    button.value = JSON.stringify(values[isNormal ? 1 : 0]);
  }
  showChannels(section, unit);
  showNetworks(section, unit.networks);
}

async function refresh() {
  try {
    const read = async (path) => (await fetch(path)).json();
    const [units, { state }, { up }, { wifi }] = await Promise.all(
      ["/units", "/radio", "/router", "/phone"].map(read),
    );
    units.forEach(showUnit);
    setValue(radio, state);
    setValue(router, up);
    setValue(phone, wifi);
    phone.disabled = !up;
    setText(problem, refusal);
  } catch {
    setText(problem, "The stand-in is not running.");
  }
  setTimeout(refresh, REFRESH_MS);
}

radio.onchange = () => post("/radio", { state: radio.value });
router.onchange = () => post("/router", { up: router.value === "true" });
phone.onchange = () => post("/phone", { wifi: phone.value === "true" });
await refresh();
