/** A multiline TextInput grows with its text on a phone; a textarea needs this rule to do so. */
export function emulateGrowingTextInputs(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('textarea { field-sizing: content }');
  document.adoptedStyleSheets.push(styleSheet);
}
