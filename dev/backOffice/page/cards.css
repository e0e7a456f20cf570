/* Request and mail cards. */
article {
  padding: 16px;
  border: 1px solid var(--cardBorder);
  border-radius: 12px;
  background: var(--card);
}
article > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--cardBorder);
}
article > header > div {
  flex: 1 1 200px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 20px 32px;
}
.icao {
  padding: 12px 8px;
  border-radius: 10px;
  background: var(--actionTint);
  color: var(--action);
  font:
    600 14px/20px 'JetBrains Mono',
    monospace;
}
.chip {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--neutralTint);
  color: var(--neutral);
  font-size: 12px;
  font-weight: 600;
  text-transform: capitalize;
}
.chip.submitted {
  background: var(--infoTint);
  color: var(--info);
}
.chip.confirmed {
  background: var(--goodTint);
  color: var(--good);
}
.chip.changed {
  background: var(--cautionTint);
  color: var(--caution);
}
.chip.cancelled {
  background: var(--dangerTint);
  color: var(--danger);
}
dl > div {
  display: grid;
  grid-template-columns: 100px 1fr;
  padding-bottom: 6px;
}
dt {
  color: var(--secondary);
}
dd {
  white-space: pre-wrap;
}
strong {
  display: block;
  font-weight: 600;
}
dd strong::first-letter {
  text-transform: uppercase;
}
summary {
  display: block;
  min-height: 44px;
  cursor: pointer;
}
summary::before {
  float: right;
  margin-left: 12px;
  color: var(--action);
  font-weight: 600;
  content: 'Open';
}
[open] > summary::before {
  content: 'Close';
}
pre {
  margin: 12px 0;
  padding: 12px;
  border-radius: 10px;
  background: var(--inset);
  font: inherit;
  white-space: pre-wrap;
}
