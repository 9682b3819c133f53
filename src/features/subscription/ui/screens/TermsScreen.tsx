// UNBUILT
export function TermsScreen() {
  return null;
}
