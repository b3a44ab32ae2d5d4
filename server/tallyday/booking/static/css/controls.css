/* Cards, buttons, fields and notices. */

:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.card,
.row,
.tile,
.button,
.icon-button {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.card {
  padding: 16px;
  border-radius: 16px;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  padding: 8px 16px;
  border-radius: 16px;
  overflow: hidden;
}

.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.edge {
  position: absolute;
  inset: 0;
  width: 4px;
  height: 100%;
}

.button,
.icon-button,
.link {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

:is(.button, .icon-button, .link, .tile, .selectable):active {
  opacity: 0.65;
}

@media (hover: hover) {
  :is(.button, .icon-button, .tile, .selectable):hover {
    border-color: var(--primary);
  }
}

.button {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border-radius: 12px;
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button.destructive {
  color: var(--error);
}

.button[aria-busy='true']::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.button-row {
  display: flex;
  gap: 8px;
}

.icon-button {
  flex: none;
  width: 44px;
  border-radius: 50%;
}

.icon-button[aria-disabled='true'] {
  opacity: 0.4;
  pointer-events: none;
}

.link {
  flex: none;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
}

.field {
  display: grid;
  gap: 4px;
}

.field label,
.field-error {
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 500;
}

.field :is(input, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid color-mix(in srgb, var(--secondary-text) 30%, var(--border));
  border-radius: 12px;
  outline-offset: -1px;
  background: var(--background);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  color: var(--error);
}

.notice,
.state-icon {
  background: color-mix(in srgb, currentColor 12%, var(--surface));
}

.notice {
  padding: 12px;
  border-radius: 12px;
  color: var(--warning);
  font-weight: 500;
}

.notice.success {
  color: var(--primary);
}

p:empty {
  display: none;
}
