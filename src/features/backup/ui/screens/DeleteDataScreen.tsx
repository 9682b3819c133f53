// UNBUILT
export function DeleteDataScreen() {
  return null;
}
