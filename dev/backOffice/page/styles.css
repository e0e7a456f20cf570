/* The page's fonts and layout. The color variables are the app's palette, set by document.ts. */
@import './controls.css';
@import './cards.css';

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 600;
  src: url('@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
html {
  color-scheme: light dark;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 26px;
  line-height: 32px;
}
h2 {
  font-size: 15px;
}
h3 {
  color: var(--secondary);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
a {
  color: var(--action);
}
main {
  padding-block: 16px 48px;
}
.masthead {
  padding-top: 24px;
  background: linear-gradient(135deg, var(--headerStart), var(--headerEnd));
  color: var(--onHeader);
}
.masthead p {
  margin: 4px 0 12px;
  color: var(--onHeaderSecondary);
}
.container {
  max-width: 1040px;
  margin-inline: auto;
  padding-inline: 16px;
}
.stack {
  display: grid;
  align-content: start;
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.row > * {
  flex: 1;
}
.mono {
  font-family: 'JetBrains Mono', monospace;
}
.secondary {
  color: var(--secondary);
  font-size: 13px;
}
.empty {
  padding: 64px 0;
  color: var(--secondary);
  text-align: center;
}
[role='alert'] {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--dangerTint);
  color: var(--danger);
}
