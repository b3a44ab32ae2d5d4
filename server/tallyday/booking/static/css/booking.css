/* The header, the service list, the slot grid, the action bar and the status pages. */

.business {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: var(--gutter);
}

.logo {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: 16px;
  /* A transparent logo is usually drawn for white paper. */
  background: #ffffff;
  object-fit: contain;
}

.initials {
  display: grid;
  place-items: center;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.125rem;
  font-weight: 600;
}

.services {
  display: grid;
  gap: 8px;
}

/* The native input covers its label, so it keeps the keyboard and screen reader behavior. */
:is(.tile, .selectable) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.checkmark {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border: 1.5px solid var(--secondary-text);
  border-radius: 8px;
}

:not(:checked) + .checkmark .icon {
  visibility: hidden;
}

.selectable:has(:checked) {
  border-color: var(--primary);
}

.selectable:has(:disabled) {
  opacity: 0.5;
  pointer-events: none;
}

.month,
.summary {
  display: flex;
  align-items: center;
  gap: 8px;
}

.summary {
  flex-wrap: wrap;
}

.summary .row-text {
  flex-basis: 8rem;
}

.summary strong {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.month h2 {
  flex: 1;
}

.days {
  display: grid;
  grid-auto-rows: minmax(60px, auto);
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 4px;
}

/* Seven days share the width, so their names cannot grow with the text size without limit. */
.days .caption {
  font-size: min(0.75rem, 3.4vw);
}

.times {
  display: grid;
  grid-auto-rows: minmax(44px, auto);
  grid-template-columns: repeat(auto-fill, minmax(5.6rem, 1fr));
  gap: 8px;
}

.tile {
  position: relative;
  display: grid;
  place-content: center;
  border-radius: 12px;
  text-align: center;
  overflow-wrap: normal;
}

.tile:has(:checked),
:checked + .checkmark {
  --secondary-text: var(--on-primary);

  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  forced-color-adjust: none;
}

.tile:has(:disabled) {
  border-color: transparent;
  background: none;
  color: var(--secondary-text);
  pointer-events: none;
}

.tile :disabled ~ strong {
  font-weight: 400;
  text-decoration: line-through;
}

.skeleton {
  border-radius: 12px;
  background: var(--border);
}

.skeleton-title {
  width: 40%;
  height: 24px;
  margin: 10px 0;
}

.action-bar {
  display: grid;
  gap: 12px;
  margin: auto calc(-1 * var(--gutter)) 0;
  padding: 12px var(--gutter) 16px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

/* In a short window, such as beside an open keyboard, the bar would cover the form. */
@media (min-height: 32em) {
  .action-bar {
    position: sticky;
    bottom: 0;
  }
}

@media (min-width: 600px) {
  .action-bar {
    margin: 8px 0 0;
    border: 1px solid var(--border);
    border-radius: 16px;
  }
}

.price {
  font-size: clamp(1rem, 5vw, 1.125rem);
  font-weight: 700;
}

.state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 300px;
  margin: 0 auto;
  padding: 16px 0 12px;
  text-align: center;
}

.state p {
  color: var(--secondary-text);
}

.state .button {
  margin-top: 8px;
}

.state-icon {
  display: grid;
  margin-bottom: 4px;
  padding: 20px;
  border-radius: 50%;
  color: var(--primary);
}

.state-icon.warning {
  color: var(--warning);
}

.state-icon.error {
  color: var(--error);
}

:is(.state-icon, .initials) .icon {
  width: 30px;
  height: 30px;
}

.facts {
  display: grid;
  gap: 16px;
}

.facts li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.facts .icon {
  color: var(--primary);
}
