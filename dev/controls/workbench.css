.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: #d9d5c9;
  color: #171714;
  font-size: 13px;
}

.workbench iframe {
  position: sticky;
  top: 0;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #171714;
  border-radius: 48px;
  background: #1c6b48;
}

.workbench iframe.small {
  width: 320px;
  height: 568px;
}

.workbench aside {
  display: grid;
  gap: 8px;
  width: 360px;
}

.workbench aside > * {
  display: grid;
  gap: 6px;
  padding: 12px;
  border-radius: 12px;
  background: #faf7f1;
}

.workbench :is(h1, h2, p) {
  margin: 0;
  font-size: inherit;
  overflow-wrap: anywhere;
}

.workbench p {
  color: #69645b;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.workbench :is(button, select, input:not([type])) {
  box-sizing: border-box;
  padding: 5px 8px;
  border: 1px solid #c9c1b1;
  border-radius: 8px;
  background: white;
  font: inherit;
}

.workbench :is(select, input:not([type])) {
  width: 200px;
}

.workbench .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
