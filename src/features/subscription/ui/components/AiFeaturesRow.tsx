// UNBUILT
export function AiFeaturesRow() {
  return null;
}
