// UNBUILT
export function ReflectionScreen() {
  return null;
}
