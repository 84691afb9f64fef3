.dev-layout {
  --surface: light-dark(#ffffff, #161b26);
  --border: light-dark(#d0d5dd, #333741);
  --secondary-text: light-dark(#475467, #b0b5bf);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
  background: light-dark(#eaecf0, #05070c);
  color: light-dark(#101828, #f5f5f6);
  font:
    13px/1.35 system-ui,
    sans-serif;
}

.dev-layout iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid #1d2939;
  border-radius: 28px;
  background: var(--surface);
}

.dev-panel {
  box-sizing: border-box;
  max-height: 100%;
  padding: 16px;
  overflow-y: auto;
  border-radius: 14px;
  background: var(--surface);
}

.dev-panel[open] {
  flex: 0 1 640px;
}
.dev-panel summary {
  font-size: 15px;
  font-weight: 700;
  cursor: pointer;
}
.dev-panel h2 {
  margin: 18px 0 0;
  font-size: 14px;
}
.dev-panel small {
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 400;
}
.dev-panel [role='alert'] {
  color: light-dark(#b42318, #fda29b);
}

.dev-buttons {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
  gap: 6px;
  margin-top: 8px;
}

.dev-buttons > * {
  padding: 7px 10px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.dev-buttons small {
  display: block;
}
.dev-buttons button:enabled:hover {
  border-color: #6172f3;
  cursor: pointer;
}
.dev-buttons button:disabled {
  opacity: 0.6;
}

.dev-buttons [aria-pressed='true'] {
  --secondary-text: #e0eaff;
  background: #3538cd;
  color: #ffffff;
}

@media (width < 900px) {
  .dev-layout {
    padding: 0;
  }
  .dev-layout iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .dev-panel {
    display: none;
  }
}
