body.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color: #f4f2ff;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  padding: 8px;
  border: 1px solid #2c3260;
  border-radius: 32px;
  background: #141833;
}

#control-panel {
  width: 350px;
  max-height: min(860px, 100vh - 32px);
  overflow-y: auto;
}

#control-panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 12px;
  border: 1px solid #2c3260;
  border-radius: 12px;
}

#control-panel legend {
  padding: 0 4px;
  color: #a6abcf;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}

#control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

#control-panel :is(button, select, input) {
  padding: 5px 10px;
  border: 1px solid #2c3260;
  border-radius: 8px;
  background: #1e2346;
  color: inherit;
  font: inherit;
  accent-color: #f6ce5b;
}

#control-panel :is(select, input[type='datetime-local']) {
  box-sizing: border-box;
  width: 220px;
}

#control-panel button:hover {
  background: #2c3260;
  cursor: pointer;
}
