/* The phone's screen: safe areas, the system font, and what the operating system draws. */

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* Phones of this width have no notch and no home indicator. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#app {
  display: flex;
  isolation: isolate;
}

body * {
  font-family: Inter, system-ui, sans-serif !important;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

:is(input, textarea):not(.panel *):focus {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 20000;
  pointer-events: none;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  padding: 0 7.5%;
  display: flex;
  align-items: center;
  gap: 6px;
  color: #fff;
  font-size: min(16px, calc(var(--inset-top) * 0.6));
  font-weight: 600;
}

.status-bar .time {
  margin-right: auto;
}

.status-bar .time::before {
  content: '9:41';
}

.status-bar svg {
  height: 0.85em;
  fill: currentColor;
}

.home-indicator {
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.panel-toggle {
  position: fixed;
  z-index: 20002;
  top: 0;
  left: 30%;
  width: 40%;
  height: var(--inset-top);
  border: 0;
  background: none;
  cursor: pointer;
}

.panel-toggle::after {
  content: '';
  display: block;
  width: 36px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
  background: #94a3b8;
}

.home-screen {
  position: fixed;
  inset: 0;
  padding: calc(var(--inset-top) + 24px) 28px;
  background: linear-gradient(160deg, #0f172a, #1e3a5f 60%, #155e75);
}

.home-screen button {
  display: grid;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: #fff;
  font-size: 12px;
  cursor: pointer;
}

.home-screen .app-icon {
  display: grid;
  place-items: center;
  width: 62px;
  height: 62px;
  border-radius: 14px;
  background: linear-gradient(135deg, #21b3c4, #1d4ed8);
  font-size: 30px;
  font-weight: 700;
}

.system-sheet-backdrop {
  position: fixed;
  z-index: 19000;
  inset: 0;
  display: flex;
  align-items: center;
  padding: 32px;
  background: #0008;
}

.system-sheet {
  flex: 1;
  display: grid;
  gap: 12px;
  padding: 24px 20px 20px;
  border-radius: 20px;
  background: light-dark(#fff, #1e293b);
  color: light-dark(#0f172a, #f1f5f9);
  color-scheme: light dark;
  text-align: center;
}

.system-sheet :is(h2, p) {
  margin: 0;
  font-size: 17px;
  line-height: 24px;
}

.system-sheet button {
  min-height: 48px;
  margin-top: 6px;
  border: 0;
  border-radius: 10px;
  background: #1d4ed8;
  color: #fff;
  font-size: 16px;
  font-weight: 600;
  cursor: pointer;
}

/* A phone keeps the layout of a covered screen. With display: none, FlashList would measure every row as 0, mount them all and lose its scroll offset. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
