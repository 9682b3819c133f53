/** Makes the preview's text inputs look and grow as native ones do. */
export function matchNativeInputs(): void {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync('input, textarea { outline: none; } textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(stylesheet);
}
