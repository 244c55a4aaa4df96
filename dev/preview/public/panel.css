/* The phone frame and the panel of controls. */

.workbench {
  position: fixed;
  inset: 0;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  background: light-dark(#e2e8f0, #020617);
  color-scheme: light dark;
  --screen-height: min(844px, 100vh - 56px);
}

.phone-frame {
  position: relative;
  padding: 11px;
  border-radius: 56px;
  background: #0b0f19;
  box-shadow:
    0 0 0 2px #475569,
    0 24px 60px #0f172a55;
}

.phone-frame::after {
  content: '';
  position: absolute;
  top: 20px;
  left: calc(50% - 54px);
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #0b0f19;
}

.phone-frame iframe {
  display: block;
  width: 390px;
  height: var(--screen-height);
  border: 0;
  clip-path: inset(0 round 45px);
}

.panel {
  position: fixed;
  z-index: 20001;
  inset: 0;
  box-sizing: border-box;
  padding: max(var(--inset-top), 24px) 20px 20px;
  overflow-y: auto;
  background: light-dark(#fff, #0f172a);
  color: light-dark(#0f172a, #e2e8f0);
  color-scheme: light dark;
  font-size: 13px;
  line-height: 18px;
  --border: 1px solid light-dark(#cbd5e1, #334155);
  --muted: light-dark(#475569, #94a3b8);
}

.workbench .panel {
  position: static;
  width: 384px;
  max-height: calc(var(--screen-height) + 22px);
  padding-top: 20px;
  border: var(--border);
  border-radius: 20px;
}

.panel,
.panel * {
  scrollbar-width: thin;
}

.panel h1 {
  margin: 0 0 4px;
  font-size: 18px;
}

.panel p {
  margin: 0;
  color: var(--muted);
  overflow-wrap: anywhere;
}

.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-top: 16px;
  padding-top: 14px;
  border-top: var(--border);
}

.panel h2 {
  margin: 0;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.panel .row > span {
  flex: 1;
}

.panel :is(button, select, input[type='text']),
.panel ::file-selector-button {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: var(--border);
  border-radius: 8px;
  background: light-dark(#f8fafc, #1e293b);
  color: inherit;
  font-size: 13px;
}

.panel button {
  font-weight: 500;
  cursor: pointer;
}

.panel button:hover {
  border-color: #3b82f6;
}

.panel button:disabled {
  opacity: 0.5;
  cursor: progress;
}

.panel ul {
  display: grid;
  gap: 4px;
  max-height: 200px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}
