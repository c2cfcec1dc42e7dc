.rig-shell {
  display: flex;
  flex: 1;
  min-height: 0;
}

.rig-app {
  display: flex;
  flex: 1;
  min-width: 0;
}

.rig-drawer {
  display: flex;
  color: #e4e4e7;
  font:
    13px system-ui,
    sans-serif;
}

.rig-panel {
  box-sizing: border-box;
  width: 280px;
  padding: 0 16px 16px;
  overflow-y: auto;
  border-left: 1px solid #3f3f46;
  background: #18181b;
}

.rig-panel section {
  display: grid;
  gap: 10px;
}

.rig-panel h2 {
  margin: 20px 0 0;
  color: #a1a1aa;
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.rig-panel label,
.rig-dial {
  display: flex;
  align-items: center;
  gap: 8px;
}

.rig-drawer button {
  min-width: 36px;
  min-height: 36px;
  border: 1px solid #52525b;
  border-radius: 6px;
  background: #27272a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.rig-drawer button:active {
  background: #52525b;
}

.rig-dial output {
  flex: 1;
  padding: 10px 4px;
  border-radius: 4px;
  background: #052e16;
  color: #86efac;
  font: 12px monospace;
  text-align: center;
}

.rig-pads {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 10px;
}

.rig-pads button {
  aspect-ratio: 1;
  border-width: 3px;
  border-radius: 50%;
}

.rig-handle {
  display: none;
}

/* Below this width, the panel would squeeze the app out of the layout that the window selects. */
@media (max-width: 1359px) {
  .rig-drawer {
    position: fixed;
    inset: 0 0 0 auto;
  }

  .rig-drawer .rig-handle {
    position: absolute;
    top: 40%;
    right: 100%;
    display: block;
    min-width: 0;
    padding: 10px 0;
    border-radius: 6px 0 0 6px;
    font-size: 11px;
    writing-mode: vertical-rl;
  }

  .rig-drawer[data-open='false'] .rig-panel {
    display: none;
  }
}
