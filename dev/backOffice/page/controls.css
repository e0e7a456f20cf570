/* Fields, buttons and tabs. */
fieldset {
  padding: 0;
  border: 0;
}
fieldset + fieldset {
  margin-top: 8px;
}
label {
  display: grid;
  gap: 4px;
  color: var(--secondary);
  font-size: 13px;
}
input,
select,
textarea,
button {
  min-height: 44px;
  padding: 8px;
  border: 1px solid var(--fieldBorder);
  border-radius: 10px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
textarea {
  resize: vertical;
}
button {
  min-width: max-content;
  border: 0;
  background: var(--actionTint);
  color: var(--action);
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  background: var(--action);
  color: var(--onAction);
}
button:active,
:is(button, input, select):disabled {
  opacity: 0.6;
}
button[role='tab'] {
  padding-inline: 16px;
  border-bottom: 3px solid transparent;
  border-radius: 0;
  background: none;
  color: var(--onHeaderSecondary);
  font-size: 15px;
}
button[aria-selected='true'] {
  border-color: var(--accent);
  color: var(--onHeader);
}
.checkboxes {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 8px;
}
.checkboxes label {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text);
}
.checkboxes input {
  flex: 0 0 18px;
  accent-color: var(--action);
}
