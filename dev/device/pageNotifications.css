.system-notification {
  position: fixed;
  inset: 6px 8px auto;
  display: grid;
  gap: 2px;
  max-width: 380px;
  margin: auto;
  padding: 10px 14px;
  border-radius: 16px;
  background: #e4e4e7;
  color: #18181b;
  font:
    13px system-ui,
    sans-serif;
  pointer-events: none;
}
