:root {
  color-scheme: dark;
  --line: #ffffff17;
  --muted: #a8a8a8;
  --on: #93e1b6;
}
body {
  margin: 0 auto;
  padding: 18px;
  max-width: 860px;
  background: #191919;
  color: #f2f2f2;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header {
  column-gap: 24px;
}
h1 {
  flex-basis: 100%;
  font-size: 20px;
}
h2 {
  margin: 0;
  font-size: 17px;
}
section {
  display: grid;
  gap: 16px;
  margin-bottom: 24px;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: #2a2a2a;
}
.facts,
.state,
time,
td {
  font-family: ui-monospace, monospace;
  font-size: 13px;
}
.facts {
  margin: -12px 0 0;
}
.facts,
.state,
label,
caption,
th {
  color: var(--muted);
  font-weight: 400;
}
#problem {
  color: #f87171;
}
.channels {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 16px 8px;
  margin: 0;
  padding: 0;
}
.channels li {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-size: 13px;
}
.channels input {
  width: 48px;
}
.lamp {
  width: 40px;
  height: 40px;
  border: 1px solid var(--line);
  border-radius: 50%;
  background: #191919;
}
.lamp.lit {
  background: var(--on);
  box-shadow: 0 0 18px var(--on);
}
button,
input,
select {
  box-sizing: content-box;
  min-height: 28px;
  padding: 4px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: #383838;
  color: #f2f2f2;
  font: inherit;
}
button {
  cursor: pointer;
}
button:active {
  background: #484848;
}
table {
  justify-self: start;
  border-collapse: collapse;
}
caption,
th,
td {
  padding: 2px 32px 2px 0;
  text-align: left;
  white-space: pre;
}
